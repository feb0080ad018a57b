import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** The address of a new JPEG of a picture, at most `longest` pixels long. Encoding it afresh turns it upright and drops its EXIF. */
export async function shrinkPicture(uri, longest) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    images.push(await context.renderAsync());
    const { width, height } = images[0];
    if (Math.max(width, height) > longest)
      images.push(
        await context
          .resize(width > height ? { width: longest } : { height: longest })
          .renderAsync(),
      );
    return (
      await images.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
    ).uri;
  } finally {
    [context, ...images].forEach((bitmap) => bitmap.release());
  }
}
