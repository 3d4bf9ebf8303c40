// Testing Library recognises only the host component of iOS as a switch.
import { createElement } from 'react';

export const Commands = { setNativeValue() {} };

export default function AndroidSwitch({ on, enabled, ...props }) {
  return createElement('RCTSwitch', { ...props, value: on, disabled: !enabled });
}
