import 'react-native';

declare module 'react-native' {
  interface PressableProps {
    /** Read only by react-native-web, whose default is 50 ms. A phone has no such delay. */
    delayPressIn?: number;
  }
}
