import { createReadStream } from "node:fs";
import { MEDIA_URL_PATTERN, mediaKind, mediaUrl } from "../../core/media.js";
import { insertAll } from "../db/chunks.js";
import { recordReader } from "../db/records.js";
import { badRequest, notFound, unsupported } from "../errors.js";
import { maySeeFile, uploadsOf } from "../media/access.js";
import { mediaPath, storeFile } from "../media/files.js";

export default async function mediaRoutes(app, { services: { db, config } }) {
  app.post(
    "/media",
    { schema: { summary: "Upload a JPEG, PNG or PDF", consumes: ["multipart/form-data"] } },
    async (request) => {
      const { user } = request.caller;
      const part = request.isMultipart() && (await request.file());
      if (!part) throw badRequest('Send the file as the multipart field "file"');
      const bytes = await part.toBuffer();
      const kind = mediaKind(bytes);
      if (!kind) throw unsupported("Only JPEG, PNG and PDF files are accepted");
      const hash = await storeFile(config.dataDir, user.orgId, bytes);
      await insertAll(db, "uploads", [
        { org_id: user.orgId, hash, user_id: user.id, type: kind.type },
      ]);
      return { url: mediaUrl(hash) };
    },
  );

  app.get(
    "/media/:hash",
    { schema: { summary: "Download a file" } },
    async ({ caller: { user }, params }, reply) => {
      const url = mediaUrl(params.hash);
      const uploads = MEDIA_URL_PATTERN.test(url) ? await uploadsOf(db, user.orgId, url) : [];
      if (
        uploads.length === 0 ||
        !(await maySeeFile(db, recordReader(db, user.orgId), user, url, uploads))
      )
        throw notFound();
      return reply
        .type(uploads[0].type)
        .headers({
          "content-disposition": "attachment",
          "content-security-policy": "sandbox",
          "cache-control": "no-store",
        })
        .send(createReadStream(mediaPath(config.dataDir, user.orgId, params.hash)));
    },
  );
}
