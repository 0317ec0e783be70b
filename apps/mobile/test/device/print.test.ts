import { sharePdf } from '../../src/device/print';
import { phone } from '../support/phone';

test('the report is shared as an A4 PDF under its own name', async () => {
  await sharePdf('<h1>March</h1>', 'tyres-2026-03.pdf');
  expect(phone.shareSheet.shared).toEqual([
    {
      name: 'tyres-2026-03.pdf',
      mimeType: 'application/pdf',
      html: '<h1>March</h1>',
      width: 595,
      height: 842,
    },
  ]);
});

test('a name cannot lead to another folder, and always ends in .pdf', async () => {
  await sharePdf('<p></p>', 'North/South 50% #2');
  expect(phone.shareSheet.shared[0].name).toBe('North-South-50-2.pdf');
});

test('sharing again under the same name sends the newer report', async () => {
  await sharePdf('old', 'report.pdf');
  await sharePdf('new', 'report.pdf');
  expect(phone.shareSheet.shared.map(({ html }) => html)).toEqual(['old', 'new']);
});

test('a double tap opens one share sheet', async () => {
  await Promise.all([sharePdf('report', 'report.pdf'), sharePdf('report', 'report.pdf')]);
  expect(phone.shareSheet.shared).toHaveLength(1);
});

test('a failure is reported, and the next try works', async () => {
  phone.files.isFull = true;
  await expect(sharePdf('report', 'report.pdf')).rejects.toThrow('No space left');
  phone.files.isFull = false;
  await sharePdf('report', 'report.pdf');
  expect(phone.shareSheet.shared).toHaveLength(1);
});
