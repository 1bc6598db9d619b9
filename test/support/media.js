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
