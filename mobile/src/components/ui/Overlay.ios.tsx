import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import type { Overlay as ModalOverlay } from "./Overlay";

/** iOS drops a Modal that opens while another is showing or closing, as a question after a sheet does. */
export function Overlay({ onClose, children }: ComponentProps<typeof ModalOverlay>): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
