import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from './useConfirm';

/** While `hasUnsavedEdits`, asks before the back button, a swipe or a link closes the screen. */
export function useDiscardGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
