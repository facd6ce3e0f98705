import type { ReactElement } from 'react';
import type { ActivityHost } from '../../api/generated/activitiesApi';
import { Art } from '../common/Art';
import { SpeechBubble } from '../common/SpeechBubble';

export function HostBubble({
  host,
  text,
}: {
  host: ActivityHost;
  text: string;
}): ReactElement {
  return (
    <SpeechBubble
      portrait={<Art name={host.art} size={56} />}
      speakerName={host.name}
      text={text}
    />
  );
}
