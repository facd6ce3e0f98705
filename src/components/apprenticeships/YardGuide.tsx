import type { ReactElement } from 'react';
import { Art } from '../common/Art';
import { SpeechBubble } from '../common/SpeechBubble';

const PORTRAIT_SIZE = 72;

/** The Apprentice Yard's mechanic, saying `text`. */
export function YardGuide({ text }: { text: string }): ReactElement {
  return (
    <SpeechBubble
      portrait={
        <Art name="woman_mechanic_medium_dark_skin_tone" size={PORTRAIT_SIZE} />
      }
      text={text}
    />
  );
}
