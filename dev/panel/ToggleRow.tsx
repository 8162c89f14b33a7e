import { useState, type ReactElement } from 'react';

import { SwitchRow } from '@/components/form/SwitchRow';

interface ToggleRowProps {
  title: string;
  onChange: (isOn: boolean) => void;
}

/** An uncontrolled switch that is off initially. */
export const ToggleRow = ({ title, onChange }: ToggleRowProps): ReactElement => {
  const [isOn, setIsOn] = useState(false);

  function handleChange(nextIsOn: boolean): void {
    setIsOn(nextIsOn);
    onChange(nextIsOn);
  }

  return <SwitchRow title={title} isOn={isOn} onChange={handleChange} />;
};
