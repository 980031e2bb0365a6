import type { ReactElement } from 'react';
import { FieldFrame, type FieldFrameProps } from './Field';
import { WallClockInput, type WallClockInputProps } from './WallClockInput';

type Props = FieldFrameProps & Omit<WallClockInputProps, 'mode' | 'invalid'>;

function WallClockField({
  error,
  hint,
  grow,
  ...input
}: Props & Pick<WallClockInputProps, 'mode'>): ReactElement {
  return (
    <FieldFrame label={input.label} error={error} hint={hint} grow={grow}>
      <WallClockInput invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}

/** A `YYYY-MM-DD` date in the location's zone, or '' while there is none. */
export function DateField(props: Props): ReactElement {
  return <WallClockField mode="date" {...props} />;
}

/** An `HH:mm` time in the location's zone, or '' while there is none. */
export function TimeField(props: Omit<Props, 'min' | 'max'>): ReactElement {
  return <WallClockField mode="time" {...props} />;
}
