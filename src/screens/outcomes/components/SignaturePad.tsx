import clsx from 'clsx';
import { useMemo, useRef, useState } from 'react';
import { Keyboard, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '@/components/shared/AppText';
import { useColors } from '@/context/ColorContext';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { appendPoint, toSmoothPath, type Stroke } from '../signature-strokes';

interface SignaturePadProps {
  strokes: Stroke[];
  height: number;
  /** Shown inside the pad, so that its removal does not move the pad between two strokes. */
  error: string | undefined;
  onStrokeEnd: (stroke: Stroke) => void;
}

/** Must not be inside a scroll view: on iOS a native scroll view takes a vertical drag from the responder. */
export function SignaturePad({ strokes, height, error, onStrokeEnd }: SignaturePadProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several touch events can arrive between two renders, so the handlers accumulate points here.
  const gesture = useRef({ originX: 0, originY: 0, stroke: activeStroke });
  const finishedPath = useMemo(
    () => strokes.map((stroke) => toSmoothPath(stroke, width)).join(' '),
    [strokes, width],
  );

  function extendStroke({ nativeEvent }: GestureResponderEvent) {
    const { originX, originY, stroke } = gesture.current;
    const toFraction = (offset: number, limit: number) =>
      Number((Math.min(Math.max(offset, 0), limit) / width).toFixed(4));
    gesture.current.stroke = appendPoint(stroke, {
      x: toFraction(nativeEvent.pageX - originX, width),
      y: toFraction(nativeEvent.pageY - originY, height),
    });
    setActiveStroke(gesture.current.stroke);
  }

  function startStroke(event: GestureResponderEvent) {
    // On Android, locationX and locationY refer to another view once the finger leaves the pad.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    gesture.current = { originX: pageX - locationX, originY: pageY - locationY, stroke: [] };
    Keyboard.dismiss();
    extendStroke(event);
  }

  function endStroke() {
    onStrokeEnd(gesture.current.stroke);
    setActiveStroke([]);
  }

  return (
    <View
      accessible
      role="img"
      // Chrome moves a touch to the nearest focusable element, which near an edge would be another control.
      tabIndex={-1}
      aria-label={joinDetails(t('signing.padLabel'), error)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
      className="rounded-field bg-surface web:cursor-crosshair web:touch-none web:select-none"
      style={{ height }}
    >
      <View
        className={clsx(
          'pointer-events-none absolute inset-0 justify-end rounded-field px-6 pb-7',
          error ? 'border-2 border-danger' : 'border border-input-border',
        )}
      >
        {(error !== undefined || strokes.length === 0) && activeStroke.length === 0 && (
          <AppText color={error ? 'danger' : 'textMuted'}>{error ?? t('signing.padHint')}</AppText>
        )}
        <View className="mt-1 h-px bg-border" />
      </View>
      <View className="pointer-events-none absolute inset-0">
        <Svg width={width} height={height}>
          <G fill="none" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
            {strokes.length > 0 && <Path d={finishedPath} />}
            {activeStroke.length > 0 && <Path d={toSmoothPath(activeStroke, width)} />}
          </G>
        </Svg>
      </View>
    </View>
  );
}
