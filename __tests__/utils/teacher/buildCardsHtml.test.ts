import i18next from 'i18next';
import { buildCardsHtml } from '../../../src/utils/teacher/buildCardsHtml';
import '../../../src/i18n';

test('markup in a name is printed literally', () => {
  const html = buildCardsHtml(
    {
      schoolName: '<i>Academy</i>',
      schoolCode: 'AB3K9X',
      cards: [
        {
          name: 'Siân <b>Rees</b>',
          username: 'sian.r',
          password: 'calm-wren-234',
        },
      ],
    },
    i18next.getFixedT(null, 'teacher'),
  );

  expect(html).toContain('Siân &#60;b&#62;Rees');
  expect(html).not.toMatch(/<[bi]>/);
});
