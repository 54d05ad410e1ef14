import { AppText } from './AppText';

export function SectionLabel(props) {
  return <AppText variant="label" color="secondaryText" role="heading" {...props} />;
}
