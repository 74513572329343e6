import { useContext, useRef } from 'react';
import type { View } from 'react-native';
import { ActivateFieldContext } from './useActiveFieldScroll';

/** `containerRef` goes on the view around a field's label, input and error. */
export function useFieldContainer() {
  const activateField = useContext(ActivateFieldContext);
  const containerRef = useRef<View>(null);
  return { containerRef, scrollIntoView: () => activateField(containerRef.current) };
}
