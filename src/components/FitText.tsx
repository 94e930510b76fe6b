import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

const UNCONSTRAINED_WIDTH = 1000;
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** One line that scales down to its parent's width, for amounts that must not wrap or truncate. */
export function FitText({ align = 'left', style, ...props }: TextProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  const scale = availableWidth > 0 && textWidth > availableWidth ? availableWidth / textWidth : 1;
  const alignment = { alignItems: FLEX_ALIGNMENTS[align] };
  return (
    <View
      style={[styles.viewport, alignment]}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.line, alignment]}>
        <View onLayout={event => setTextWidth(event.nativeEvent.layout.width)}>
          <Text
            isTabular
            {...props}
            style={[style, { transform: [{ scale }], transformOrigin: align }]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch', overflow: 'hidden' },
  line: { width: UNCONSTRAINED_WIDTH },
});
