import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from '../common/ScreenFrame';
import { useScrollProps } from '../common/useScrollProps';
import { ActivateFieldContext, useActiveFieldScroll } from './useActiveFieldScroll';

/** A scrolling screen that keeps the active field and its error clear of the keyboard and footer. */
export function FormScreen({ children, ...frameProps }: ScreenFrameProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const { scrollViewRef, contentRef, scrollHandlers, activateField } = useActiveFieldScroll();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollProps}
        {...scrollHandlers}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={[contentContainerStyle, styles.content]}>
          <ActivateFieldContext value={activateField}>{children}</ActivateFieldContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: spacing.betweenFields },
});
