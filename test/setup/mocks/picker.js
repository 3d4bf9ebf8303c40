import { Children } from 'react';
import { View } from 'react-native';

export function Picker({ children, ...props }) {
  return <View items={Children.toArray(children).map((item) => item.props)} {...props} />;
}

Picker.Item = function PickerItem() {
  return null;
};
