import { native, watch } from '../native/phone';
import fs from 'node:fs';
import { exportFiles } from '../../src/adapters/exportFiles';
import { pdf } from '../../src/adapters/pdf';
import { shareSheet } from '../../src/adapters/shareSheet';
import { filesInSandbox } from '../native/files';
import { rejection } from '../native/rejection';

describe('exported files', () => {
  test('text is written as UTF-8 with its byte-order mark, and base64 as bytes', async () => {
    const csv = await exportFiles.write('Week.csv', '\ufeffŁódź,😀\r\n', 'utf8');
    const word = await exportFiles.write('Week.docx', 'UEsDBP8=', 'base64');
    expect(fs.readFileSync(csv, 'utf8')).toBe('\ufeffŁódź,😀\r\n');
    expect(fs.readFileSync(word, 'hex')).toBe('504b0304ff');
  });

  test('clearing leaves no file, PDFs included, and can be repeated', async () => {
    await exportFiles.write('Week.txt', 'private', 'utf8');
    await pdf.print('Week.pdf', '<p>private</p>');
    expect(filesInSandbox()).toHaveLength(2);
    await exportFiles.clear();
    await exportFiles.clear();
    expect(filesInSandbox()).toEqual([]);
  });

  test.each(['A/B.pdf', '..', ''])('"%s" is refused as a name', async name => {
    await expect(exportFiles.write(name, '', 'utf8')).rejects.toThrow('Not a file name');
    await expect(pdf.print(name, '')).rejects.toThrow('Not a file name');
  });
});

describe('PDF', () => {
  afterEach(() => jest.useRealTimers());

  test('is printed on white US Letter, under the name given', async () => {
    const convert = watch(native.HtmlToPdf, 'convert');
    expect(await pdf.print('Week.pdf', '<p>Hours</p>')).toMatch(/\/tmp\/exports\/Week\.pdf$/);
    expect(convert).toHaveBeenCalledWith(
      expect.objectContaining({ width: 612, height: 792, padding: 54, bgColor: '#FFFFFF' }),
    );
  });

  test('a "success" with no file fails, though an earlier PDF had that name', async () => {
    const filePath = await pdf.print('Week.pdf', 'with rates');
    watch(native.HtmlToPdf, 'convert').mockResolvedValue({ filePath });
    await expect(pdf.print('Week.pdf', 'without rates')).rejects.toThrow('not written');
  });

  test('one that never answers times out, and only then does the next begin', async () => {
    jest.useFakeTimers();
    const convert = watch(native.HtmlToPdf, 'convert').mockReturnValueOnce(new Promise(() => {}));
    const outcomes = Promise.allSettled([pdf.print('A.pdf', 'a'), pdf.print('B.pdf', 'b')]);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(convert).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1000);
    const [first, second] = await outcomes;
    expect(first.reason.message).toMatch('timed out');
    expect(fs.readFileSync(second.value, 'utf8')).toBe('b');
  });
});

describe('share sheet', () => {
  test.each(['Week.csv', 'Smith & Co #2? 100% 法律.csv'])('is given the file %s', async name => {
    const path = await exportFiles.write(name, 'Date', 'utf8');
    expect(await shareSheet.share(path, 'text/csv')).toBe('done');
  });

  test('cancelling it is no error', async () => {
    watch(native.RNShare, 'open').mockResolvedValue({ success: false, message: '' });
    expect(await shareSheet.share('/tmp/Week.csv', 'text/csv')).toBe('cancelled');
  });

  test('cancelling Save to Files is no error', async () => {
    const open = watch(native.RNShare, 'open').mockRejectedValue(rejection('CANCELLED'));
    expect(await shareSheet.saveToFiles('/tmp/Week.csv', 'text/csv')).toBe('cancelled');
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ saveToFiles: true }));
  });

  test('any other failure is reported', async () => {
    watch(native.RNShare, 'open').mockRejectedValue(rejection('error', 'activityError'));
    await expect(shareSheet.share('/tmp/Week.csv', 'text/csv')).rejects.toThrow('activityError');
  });
});
