import type { Pictures } from '../pictures/pictures';
import type { PersonalRecords } from './personalRecords';

/** The pictures of their movements, as JPEG in base64. */
export function pictureRecords(pictures: Pictures): PersonalRecords {
  return {
    kind: 'pictures',
    async find({ movements }) {
      const items = [];
      for (const { id } of movements.filter(each => pictures.has(each.id))) {
        const jpeg = await pictures.ofMovement(id);
        if (jpeg) items.push({ movementId: id, jpeg: jpeg.toString('base64') });
      }
      return {
        items,
        erase: () => pictures.erase(new Set(movements.map(({ id }) => id))),
      };
    },
  };
}
