/** The space along one axis that buttons do not occupy. */
export interface Spacing {
  start: number;
  /** Precedes each button. */
  caption: number;
  /** Between a button and the next caption. */
  gap: number;
  end: number;
}

export interface Axis {
  length: number;
  buttonCount: number;
  minButtonLength: number;
  /** Applied even if the buttons become shorter than `minButtonLength`. */
  requiredSpacing: Spacing;
  /** Larger spacings in order of priority, each applied as far as `minButtonLength` allows. */
  preferredSpacings: Partial<Spacing>[];
}

export interface AxisLayout {
  spacing: Spacing;
  buttonLength: number;
  buttonOffsets: number[];
}

function sumSpacing(spacing: Spacing, buttonCount: number): number {
  const { start, caption, gap, end } = spacing;
  return start + caption * buttonCount + gap * (buttonCount - 1) + end;
}

function growSpacing(
  spacing: Spacing,
  target: Partial<Spacing>,
  { length, buttonCount, minButtonLength }: Axis,
): Spacing {
  const growBy = (fraction: number): Spacing => {
    const grow = (key: keyof Spacing) =>
      spacing[key] + Math.max(0, (target[key] ?? 0) - spacing[key]) * fraction;
    return {
      start: grow('start'),
      caption: grow('caption'),
      gap: grow('gap'),
      end: grow('end'),
    };
  };
  const usedLength = sumSpacing(spacing, buttonCount);
  const freeLength = Math.max(
    0,
    length - minButtonLength * buttonCount - usedLength,
  );
  const addedLength = sumSpacing(growBy(1), buttonCount) - usedLength;
  return growBy(addedLength <= freeLength ? 1 : freeLength / addedLength);
}

export function computeAxisLayout(axis: Axis): AxisLayout {
  const { length, buttonCount } = axis;
  const spacing = axis.preferredSpacings.reduce<Spacing>(
    (current, target) => growSpacing(current, target, axis),
    axis.requiredSpacing,
  );
  const buttonLength =
    (length - sumSpacing(spacing, buttonCount)) / buttonCount;
  const stride = spacing.caption + buttonLength + spacing.gap;
  return {
    spacing,
    buttonLength,
    buttonOffsets: Array.from(
      { length: buttonCount },
      (_, index) => spacing.start + spacing.caption + index * stride,
    ),
  };
}
