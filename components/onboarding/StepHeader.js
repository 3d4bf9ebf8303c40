import { ScreenHeader } from '../layout';
import { AppText, Column, ProgressBar } from '../ui';

export function StepHeader({ stepIndex, stepCount }) {
  const label = `Step ${stepIndex + 1} of ${stepCount}`;

  return (
    <ScreenHeader>
      <Column gap="xs">
        <AppText aria-hidden variant="label" color="muted" align="center">
          {label}
        </AppText>
        <ProgressBar label={label} progress={(stepIndex + 1) / stepCount} color="accent" />
      </Column>
    </ScreenHeader>
  );
}
