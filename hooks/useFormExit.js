import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * `exitForm()` closes a FormScreen without the discard prompt, such as after its record is deleted.
 * Pass `confirmDiscard` to the FormScreen.
 */
export function useFormExit() {
  const navigation = useNavigation();
  const [isExiting, setIsExiting] = useState(false);

  // Runs after the render that has turned the prompt off.
  useEffect(() => {
    if (isExiting) navigation.goBack();
  }, [isExiting, navigation]);

  return { confirmDiscard: !isExiting, exitForm: () => setIsExiting(true) };
}
