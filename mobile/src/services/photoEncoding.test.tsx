import { HANDLE_POINTS, UPLOAD_LIMIT } from "@island/shared";
import { ImageManipulator } from "expo-image-manipulator";
import { storePhoto, withUpload } from "./photoEncoding";
import { byteSize, discardTemporary, keepPhoto, photoUri } from "./photoFiles";

jest.mock("./photoFiles");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PICKED = { uri: "picked.heic", width: 3000, height: 4000 };

function manipulator() {
  const image = {
    width: 1500,
    height: 2000,
    saveAsync: async ({ compress }) => ({ uri: `saved-${compress}` }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => jest.clearAllMocks());

test("a picked photo is kept smaller, and neither its original nor its bitmaps stay behind", async () => {
  const { image, context } = manipulator();
  expect(await storePhoto("a.jpg", PICKED)).toEqual({ photo: { name: "a.jpg", width: 1500, height: 2000 } });
  expect(context.resize).toHaveBeenCalledWith({ width: 1500 });
  expect(keepPhoto).toHaveBeenCalledWith("a.jpg", "saved-0.92");
  expect(discardTemporary.mock.calls).toEqual([[PICKED.uri]]);
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});

test("an unreadable photo is refused, and nothing of it stays behind", async () => {
  const { context } = manipulator();
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"));
  await expect(storePhoto("a.jpg", PICKED)).rejects.toThrow("Could not load");
  expect(keepPhoto).not.toHaveBeenCalled();
  expect(discardTemporary).toHaveBeenCalledWith(PICKED.uri);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test("an upload takes the best quality that fits, and leaves no file behind even when it fails", async () => {
  manipulator();
  photoUri.mockResolvedValue("a.jpg");
  byteSize.mockImplementation(async (uri) => UPLOAD_LIMIT.bytes + (uri === "saved-0.65" ? 0 : 1));
  const handles = HANDLE_POINTS.map(({ x, y }) => ({ x: 0.5 + x / 12, y: 0.5 + y / 16 }));
  const upload = withUpload({ name: "a.jpg", width: 1500, height: 2000 }, handles, async () => {
    expect(discardTemporary.mock.calls).toEqual([["saved-0.88"], ["saved-0.78"]]);
    throw new Error("No connection");
  });
  await expect(upload).rejects.toThrow("No connection");
  expect(discardTemporary).toHaveBeenLastCalledWith("saved-0.65");
});
