export * from './ActionBar';
export * from './OfflineBanner';
export * from './ProfileHeader';
export * from './QueryScreen';
export * from './Screen';
export * from './ScreenHeader';
export * from './ScreenTitle';
