import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const RoomContext = createContext(0);

/** The height that the screen has, less the keyboard's. */
export function useRoom(): number {
  const { height } = useWindowDimensions();
  return useContext(RoomContext) || height;
}

/** Fills the screen between the status bar and the keyboard. Its child leaves room for the home bar. */
export function AboveKeyboard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { paddingTop: top }, style]}
    >
      <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        <RoomContext value={room}>{children}</RoomContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'flex-end' },
});
