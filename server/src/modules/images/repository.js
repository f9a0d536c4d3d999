import { createHash } from "node:crypto";

const URL_PREFIX = "/images/";

export const IMAGE_CONTENT_TYPES = { png: "image/png", jpg: "image/jpeg", webp: "image/webp" };

/** Stores `data` under its SHA-256 hash and returns its URL, relative to the API's address. */
export async function storeImage(client, { data, extension }) {
  const fileName = `${createHash("sha256").update(data).digest("hex")}.${extension}`;
  await client.query(
    "INSERT INTO images (file_name, data) VALUES ($1, $2) ON CONFLICT (file_name) DO NOTHING",
    [fileName, data],
  );
  return URL_PREFIX + fileName;
}

export async function deleteImage(client, imageUrl) {
  await client.query("DELETE FROM images WHERE file_name = $1", [
    imageUrl.slice(URL_PREFIX.length),
  ]);
}

export async function findImageData(client, fileName) {
  const { rows } = await client.query("SELECT data FROM images WHERE file_name = $1", [fileName]);
  return rows[0]?.data ?? null;
}
