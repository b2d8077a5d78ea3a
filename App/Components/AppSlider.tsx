import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Sizes, usePalette} from '../Theme';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AppSliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** The change per screen reader gesture. Defaults to `step`. */
  accessibilityStep?: number;
  isDisabled?: boolean;
  /** Receives the value under the finger, and null when the drag ends. */
  onDrag?(value: number | null): void;
  onChange(value: number): void;
}

export function AppSlider(props: AppSliderProps) {
  const {value, minimumValue, maximumValue, step, accessibilityStep = step, isDisabled, onDrag, onChange} = props;
  const palette = usePalette();
  // A `value` that changes during a drag would move the thumb, so the slider keeps the one that the drag began with.
  const [dragOrigin, setDragOrigin] = useState<number | null>(null);
  const activeColour = isDisabled ? palette.inputBorder : palette.link;
  const changeValue = (nextValue: number) => onChange(Math.min(maximumValue, Math.max(minimumValue, nextValue)));

  return (
    <View
      accessible
      role="slider"
      aria-label={props.label}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      // React Native accepts only integers here, so the range counts steps.
      aria-valuemax={Math.round((maximumValue - minimumValue) / step)}
      aria-valuenow={Math.round((value - minimumValue) / step)}
      aria-valuetext={props.valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) => {
        if (!isDisabled) changeValue(value + (actionName === 'increment' ? accessibilityStep : -accessibilityStep));
      }}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          style={styles.slider}
          disabled={isDisabled}
          value={dragOrigin ?? value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          step={step}
          thumbTintColor={activeColour}
          minimumTrackTintColor={activeColour}
          maximumTrackTintColor={palette.inputBorder}
          onSlidingStart={() => setDragOrigin(value)}
          onValueChange={draggedValue => dragOrigin !== null && onDrag?.(draggedValue)}
          onSlidingComplete={finalValue => {
            changeValue(finalValue);
            setDragOrigin(null);
            onDrag?.(null);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({slider: {height: Sizes.touchTarget}});
