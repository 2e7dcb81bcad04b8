import sharp from 'sharp';

import { SAMPLE_PHOTOS } from '../../../dev/samples/sample-manifest';
import { readFileTags } from './file-tags';

const readTags = async (image: sharp.Sharp) =>
  readFileTags(new Uint8Array(await image.toBuffer()).buffer);
const openSample = () => sharp('dev/samples/photos/person-08.jpg').resize(40, 32);

test('reads the upright size, the date and a southern position', async () => {
  const { takenAt, gps } = SAMPLE_PHOTOS[7]!;
  expect(gps!.latitude).toBeLessThan(0);
  expect(await readTags(openSample().withMetadata({ orientation: 6 }))).toMatchObject({
    size: { width: 32, height: 40 },
    takenAt,
    gps,
  });
});

test('takes the date from XMP when EXIF has none', async () => {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
        photoshop:DateCreated="2021-04-11T15:47:53+02:00"/>
    </rdf:RDF></x:xmpmeta>`;
  expect(await readTags(openSample().withXmp(xmp))).toMatchObject({
    takenAt: '2021-04-11T15:47:53',
    gps: null,
  });
});
