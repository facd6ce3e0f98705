import type { ReactionKind, ReportReason } from '../api/generated/chatApi';
import type { ArtName } from '../theme/art.generated';

export const REACTION_ART: Record<ReactionKind, ArtName> = {
  like: 'thumbs_up',
  applause: 'clapping_hands',
  fire: 'fire',
  idea: 'light_bulb',
  celebration: 'party_popper',
};

export const REACTION_KINDS = Object.keys(REACTION_ART) as ReactionKind[];

export const REPORT_REASONS: readonly ReportReason[] = [
  'unkind',
  'rude',
  'personal_details',
  'feels_unsafe',
  'worried_about_sender',
  'spam',
];
