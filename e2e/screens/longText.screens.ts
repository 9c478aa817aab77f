import { getQrPayload, openHub } from '../support/door';
import { openEventMenu } from '../support/eventSetup';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';

/** 120 characters, which is the limit. */
const EVENT_NAME =
  'The Twenty-Seventh International Conference on Sustainable Product Design, Конференция по дизайну продуктов 国際プロダクト会議の未来';

const NAMES = [
  { firstName: 'عبد الرحمن بن محمد', lastName: 'الهاشمي القرشي' },
  { firstName: 'Мария-Александра', lastName: 'Wolfeschlegelsteinhausenbergerdorff' },
  { firstName: 'श्रीनिवास', lastName: 'रामानुजन' },
  { firstName: '美咲', lastName: '佐藤' },
];

test('a long event name and non-Latin attendee names', async ({ phone, organizer }) => {
  const { page } = phone;
  const event = await organizer.createEvent({
    name: EVENT_NAME,
    venueName: 'Centro de Congressos e Exposições da Fundação Calouste Gulbenkian',
    registrationEnabled: true,
  });
  const company = 'Donaudampfschifffahrtsgesellschaft International';
  const attendees = await Promise.all(
    NAMES.map(name => organizer.addAttendee(event, { ...name, company })),
  );
  await phone.signIn(organizer.email);
  await expect(phone.getButton(event.name)).toBeVisible();
  await capture(page, 'long-text-events');
  await openHub(phone, organizer, event);
  await capture(page, 'long-text-hub');
  await openEventMenu(phone, 'Registration page');
  await capture(page, 'long-text-registration');
  await phone.goBack();

  await phone.press('Scan passes');
  for (const [index, attendee] of attendees.slice(0, 2).entries()) {
    await phone.showQrCode(getQrPayload(attendee));
    await expect(phone.getScanCard('accepted')).toContainText(attendee.firstName);
    await capture(page, `long-text-scanner-${index + 1}`);
  }
  await phone.press('Close scanner');
  await phone.press(/^Attendees/);
  await capture(page, 'long-text-attendees');
});
