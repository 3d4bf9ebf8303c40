// React Navigation and the lists update these from their own timers, which no test can wrap in act().
const LIBRARY_COMPONENT_NAMES = new Set([
  'Animated(RNSScreen)',
  'Animated(View)',
  'BottomTabView',
  'ForwardRef(FlashList)',
  'ForwardRef(NavigationContainerInner)',
  'StackView',
  'ViewHolderCollection',
  'VirtualizedList',
]);

const logError = console.error;

console.error = (...args) => {
  const [message, componentName] = args;
  const isActWarning = String(message).includes('was not wrapped in act(');
  if (!isActWarning || !LIBRARY_COMPONENT_NAMES.has(componentName)) logError(...args);
};
