import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Choice } from './controls';
import type { PhoneProps } from './usePhone';

const PERCENTS = { 100: '100%', 135: '135%', 200: '200%', 357: '357%, the largest' };

export function TextSizeChoice({ phone }: PhoneProps): ReactElement {
  const { scale } = useStore(phone.textSize);
  return (
    <Choice<string>
      label="Text size"
      options={PERCENTS}
      value={String(Math.round(scale * 100))}
      onChange={percent => phone.textSize.setState({ scale: Number(percent) / 100 })}
    />
  );
}
