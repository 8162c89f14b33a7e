import type { SectionProps } from './SectionProps';

export const IntegrationsSection = (_props: SectionProps): null => null;
