import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Violation } from '../../../domain/rules/violation';
import { useFieldContainer } from '../form/useFieldContainer';

interface FieldContainerProps {
  name: string;
  /** The first violation of the latest attempt to submit. */
  firstViolation: Violation | undefined;
  opensKeyboard?: boolean;
  children: ReactNode;
}

/** Scrolls a field of a `FormScreen` into view when it opens the keyboard or blocks a submit. */
export function FieldContainer({
  name,
  firstViolation,
  opensKeyboard,
  children,
}: FieldContainerProps) {
  const { containerRef, scrollIntoView } = useFieldContainer();
  const revealError = useEffectEvent(scrollIntoView);
  useEffect(() => {
    if (firstViolation?.field === name) revealError();
  }, [firstViolation, name]);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      onFocus={opensKeyboard ? scrollIntoView : undefined}
    >
      {children}
    </View>
  );
}
