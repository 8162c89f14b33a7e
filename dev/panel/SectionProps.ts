import type { DevControls } from '../DevControls';

export interface SectionProps {
  controls: DevControls;
}
