import type { RecognizableProject } from '@/core/recognition/queue/photo-detector';

export const SCREEN_TITLE = 'Find more';

interface SubjectTexts {
  readonly heading: string;
  readonly certainTitle: string;
  readonly uncertainTitle: string;
  readonly uncertainHint: string;
}

export function getSubjectTexts({ subjectType, subjectText }: RecognizableProject): SubjectTexts {
  const titles = { certainTitle: 'Matches', uncertainTitle: 'Not sure' };
  switch (subjectType) {
    case 'person':
      return {
        ...titles,
        heading: 'More photos of this person',
        uncertainHint: 'These may be someone else.',
      };
    case 'text':
      return {
        ...titles,
        heading: `More photos with “${subjectText}”`,
        uncertainHint: 'These may be another word.',
      };
    case 'pet':
      return {
        ...titles,
        heading: 'Pets that look like yours',
        uncertainTitle: 'Looks similar',
        uncertainHint: 'Closest first. Select the ones that are yours.',
      };
  }
}
