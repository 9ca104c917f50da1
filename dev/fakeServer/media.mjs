// POST /media. Only a photo's aspect ratio is kept, which is enough to tell the sample pages apart.
import { randomUUID } from "node:crypto";

import { raw, Router } from "express";

import { ApiError, InvalidRequestError } from "./errors.mjs";
import { readAspectRatio } from "./jpeg.mjs";

const aspectRatioByMediaId = new Map();

export function consumeAspectRatio(mediaId) {
  const aspectRatio = aspectRatioByMediaId.get(mediaId);
  if (!aspectRatioByMediaId.delete(mediaId)) {
    throw new ApiError(
      404,
      "media_not_found",
      "mediaId is unknown or already used",
    );
  }
  return aspectRatio;
}

async function readUploadedFile(request) {
  try {
    const headers = { "Content-Type": request.get("Content-Type") };
    const formData = await new Response(request.body, { headers }).formData();
    return Buffer.from(await formData.get("file").arrayBuffer());
  } catch {
    throw new InvalidRequestError('body has no multipart file field "file"');
  }
}

const readMultipartBody = raw({ type: "multipart/form-data", limit: "10mb" });

export const mediaRouter = Router();

mediaRouter.post("/media", readMultipartBody, async (request, response) => {
  const content = await readUploadedFile(request);
  if (content.length === 0) {
    throw new ApiError(422, "empty_file", "file has byteCount=0");
  }
  const mediaId = randomUUID();
  aspectRatioByMediaId.set(mediaId, readAspectRatio(content));
  response.json({ mediaId });
});
