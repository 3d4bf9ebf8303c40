// Testing Library recognises only the host component of iOS as a switch.
const { createElement } = require('react');

function AndroidSwitch({ on, enabled, ...props }) {
  return createElement('RCTSwitch', { ...props, value: on, disabled: !enabled });
}

// React Native's Babel plugin reserves an ES export named Commands.
module.exports = { __esModule: true, default: AndroidSwitch, Commands: { setNativeValue() {} } };
