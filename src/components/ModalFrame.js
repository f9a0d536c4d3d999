import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { colors } from "@/theme";

const ORIENTATIONS = ["portrait", "landscape"];

/** The backdrop shared by Dialog and BottomSheet. Tapping it or Android's back button calls `onClose`. */
export function ModalFrame({ label, isVisible, onClose, style, children }) {
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, style]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", backgroundColor: colors.backdrop },
});
