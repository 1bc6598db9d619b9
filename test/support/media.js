/** Draws one stroke in the signature box. */
export async function drawSignature(person) {
  const box = person.control(/^(Sign here|Assine aqui)$/, "img");
  await box.hover({ position: { x: 30, y: 110 } });
  const { x, y } = await box.boundingBox();
  const { mouse } = person.page;
  await mouse.down();
  for (let step = 1; step <= 12; step += 1)
    await mouse.move(x + 30 + step * 18, y + 80 + 40 * Math.cos(step * 1.7));
  await mouse.up();
}

/** A JPEG of one colour, with a black square in its top left corner. */
export async function drawJpeg(person, { width = 640, height = 480, colour = "teal" } = {}) {
  const uri = await person.page.evaluate(
    (wanted) => {
      const canvas = Object.assign(document.createElement("canvas"), wanted);
      const context = canvas.getContext("2d");
      context.fillStyle = wanted.colour;
      context.fillRect(0, 0, wanted.width, wanted.height);
      context.fillStyle = "black";
      context.fillRect(0, 0, wanted.height / 4, wanted.height / 4);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height, colour },
  );
  return Buffer.from(uri.split(",")[1], "base64");
}

/** Hands JPEGs to the library picker that `button` opens. */
export async function choosePhotos(person, jpegs, button = "Choose photos") {
  const chooser = person.page.waitForEvent("filechooser");
  await person.tap(button);
  await (
    await chooser
  ).setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

const u16 = (value) => [value >> 8, value & 0xff];
const u32 = (value) => [0, 0, ...u16(value)];
const exifEntry = (tag, type, count, value) => [...u16(tag), ...u16(type), ...u32(count), ...value];

/** A JPEG as a phone held upright saves it: on its side, with EXIF orientation 6 and a GPS tag. */
export function asPhoneSaves(jpeg) {
  const gpsOffset = 38;
  const tiff = [
    ...[0x4d, 0x4d, 0, 42, ...u32(8), ...u16(2)],
    ...exifEntry(0x0112, 3, 1, [0, 6, 0, 0]),
    ...exifEntry(0x8825, 4, 1, u32(gpsOffset)),
    ...[...u32(0), ...u16(1), ...exifEntry(1, 2, 2, [0x53, 0, 0, 0]), ...u32(0)],
  ];
  const segment = [0xff, 0xe1, ...u16(tiff.length + 8), ...Buffer.from("Exif\0\0"), ...tiff];
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(segment), jpeg.subarray(2)]);
}

/** Waits for the thumbnail of the last of `total` photos to be drawn. */
export const seesPhotos = (person, total) =>
  person.control(`Photo ${total} of ${total}`).locator("img").waitFor({ state: "attached" });

/** Waits until the app has these files in its own storage. */
export const holdsFiles = (person, urls) =>
  person.page.evaluate(async (wanted) => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const isOurs = ({ name }) => name === "medequip-media";
    for (const deadline = Date.now() + 30_000; Date.now() < deadline;) {
      if ((await indexedDB.databases()).some(isOurs)) {
        const shelf = await answer(indexedDB.open("medequip-media"));
        const hashes = await answer(shelf.transaction("files").objectStore("files").getAllKeys());
        shelf.close();
        if (wanted.every((url) => hashes.includes(url.slice("/media/".length)))) return;
      }
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    throw new Error("The files were not downloaded");
  }, urls);
