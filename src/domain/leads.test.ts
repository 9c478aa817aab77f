import { getIsoTime } from '../../test/factories';
import { projectLeads } from './leads';

const PASS_CODE = 'abcdefghijklmnopqrstuv';
const LEAD = {
  id: 'lead-1',
  passCodePrefix: 'abcdefgh',
  note: 'Demo',
  rating: 3,
  capturedAt: getIsoTime(),
};

function buildCapture(fields = {}) {
  const payload = {
    passCode: PASS_CODE,
    capturedAt: getIsoTime(),
    note: '',
    rating: null,
    ...fields,
  };
  return { type: 'capture_lead', payload };
}

test('an offline scan and its later note are one entry', () => {
  const entries = projectLeads([], [buildCapture(), buildCapture({ note: 'Pricing', rating: 5 })]);

  expect(entries).toMatchObject([{ lead: null, note: 'Pricing', rating: 5, isQueued: true }]);
});

test('an offline scan of a known badge keeps the existing note', () => {
  expect(projectLeads([LEAD], [buildCapture()])).toMatchObject([{ key: 'lead-1', note: 'Demo' }]);
});

test('a lead that was shared online matches no scanned badge', () => {
  expect(projectLeads([{ ...LEAD, passCodePrefix: '' }], [buildCapture()])).toHaveLength(2);
});

test('a queued edit replaces the note and the rating', () => {
  const edit = { type: 'update_lead', payload: { leadId: 'lead-1', note: '', rating: null } };

  expect(projectLeads([LEAD], [edit])).toMatchObject([{ note: '', rating: null }]);
});
