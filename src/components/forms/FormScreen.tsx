import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { type FieldValues, useFormState, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../constants/theme";
import { ActionBar } from "../common/ActionBar";
import { Screen, type ScreenProps } from "../common/Screen";
import { InvalidFieldsContext, measureFirstOffset } from "./invalidFields";

/** Room below the focused input for the rest of its frame and one line of error. */
const FOCUSED_FIELD_MARGIN = 48;

interface Props<Values extends FieldValues, Output> extends ScreenProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** The submit button, or an array of buttons. */
  actions: ReactNode;
}

/** Keeps the focused field and `actions` above the keyboard, and scrolls to the first error. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  actions,
  children,
  ...screenProps
}: Props<Values, Output>): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const { submitCount, errors } = useFormState({ control: form.control });
  const hasErrorBeforeSubmit = submitCount === 0 && Object.keys(errors).length > 0;

  useEffect(() => {
    if (!contentRef.current || invalidFields.size === 0) return;
    void measureFirstOffset(invalidFields, contentRef.current).then((offset) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset - FOCUSED_FIELD_MARGIN) }),
    );
  }, [submitCount, hasErrorBeforeSubmit, invalidFields]);

  return (
    <Screen hasBanner={false} {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height - insets.bottom)}
      >
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
