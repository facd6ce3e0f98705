import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, sizes } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Chip } from '../../common/Chip';
import { PopIn } from '../../common/PopIn';
import { RowCard } from '../../common/RowCard';
import { SpeechBubble } from '../../common/SpeechBubble';
import { Row } from '../../layout/Row';
import { AnswerField } from '../AnswerField';
import { RoomFrame } from '../RoomFrame';
import type { RoomProps } from '../roomProps';

const REMARK_DELAY_MS = 700;

export function GroupRoom(props: RoomProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { format, prompt, onAddPhrase } = props;

  return (
    <RoomFrame {...props}>
      <RowCard
        art={format.interviewer.art}
        accentColor={colors.green}
        title={prompt.text}
        subtitle={prompt.hint}
      />
      {format.candidates.map((candidate, index) => (
        <PopIn key={candidate.name} delayMs={index * REMARK_DELAY_MS}>
          <SpeechBubble
            portrait={<Art name={candidate.art} size={sizes.art + 8} />}
            speakerName={candidate.name}
            text={prompt.remarks[index]}
          />
        </PopIn>
      ))}
      <AnswerField
        {...props}
        label={t('group.label')}
        placeholder={t('group.placeholder')}
      />
      <Row isWrapping>
        {format.candidates.map(({ name, art }) => (
          <Chip
            key={name}
            art={art}
            label={name}
            onPress={() => onAddPhrase(`${name},`)}
          />
        ))}
      </Row>
    </RoomFrame>
  );
}
