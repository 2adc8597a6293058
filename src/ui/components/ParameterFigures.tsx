import type { ReactNode } from 'react';
import type { Session } from '../../domain/model';
import { formatParameter } from '../../formatting/pressure';
import { useUnit } from '../hooks/useUnit';
import { Figure } from './Figure';
import { Row } from './Stack';

export function ParameterFigures({ session }: { session: Session }): ReactNode {
  const unit = useUnit();
  return (
    <Row isWrapping>
      <Figure label="Target" value={formatParameter(session.targetPa, unit)} />
      <Figure label="Hold time" value={`${session.holdMinutes} min`} />
      <Figure label="Allowed drop" value={formatParameter(session.allowedDropPa, unit)} />
      {session.presetName !== null && <Figure label="Preset" value={session.presetName} />}
    </Row>
  );
}
