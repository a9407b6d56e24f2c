import { type Kysely, sql } from 'kysely';
import { key, required, spellingsOf } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { bytewise, rowNumber, clustered } = spellingsOf(db);

  await db.schema
    .createTable('lanes')
    .addColumn('id', 'integer', key)
    .addColumn('barrierId', 'text', required)
    .addColumn('barrierName', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('result', 'text', required)
    .addColumn('reasonCode', 'text', required)
    .execute();

  await db.schema
    .createTable('laneStems')
    .addColumn('stem', bytewise, required)
    .addColumn('lane', 'integer', required)
    .addPrimaryKeyConstraint('laneStemsKey', ['stem', 'lane'])
    .modifyEnd(clustered)
    .execute();

  await db.schema
    .createTable('holders')
    .addColumn('id', 'integer', key)
    .addColumn('permissionId', bytewise, required)
    .addColumn('name', 'text', required)
    .addColumn('words', bytewise, required)
    .execute();

  await db.schema
    .createTable('holderPhrases')
    .addColumn('phrase', bytewise, required)
    .addColumn('holder', 'integer', required)
    .addPrimaryKeyConstraint('holderPhrasesKey', ['phrase', 'holder'])
    .modifyEnd(clustered)
    .execute();

  await db.schema
    .createTable('movements')
    .addColumn('seq', rowNumber, key)
    .addColumn('at', 'bigint', required)
    .addColumn('lane', 'integer', required)
    .addColumn('holder', 'integer')
    .addColumn('credentialKey', bytewise)
    .addColumn('plate', 'text')
    .addColumn('id', bytewise, column => column.notNull().unique())
    .addColumn('reading', 'text')
    .addColumn('vehicleClass', 'text')
    .addColumn('direction', 'text', required)
    .addColumn('delay', 'bigint', required)
    .addColumn('flagged', 'integer', required)
    .addColumn('undelivered', 'integer', required)
    .addColumn('userId', 'text')
    .addColumn('userName', 'text')
    .addColumn('note', 'text')
    .addColumn('checks', 'text', required)
    .execute();

  await db.schema
    .createTable('permissions')
    .addColumn('id', bytewise, key)
    .addColumn('holder', 'integer', required)
    .addColumn('holderName', 'text', required)
    .addColumn('holderKind', 'text', required)
    .addColumn('validFrom', 'bigint', required)
    .addColumn('validTo', 'bigint')
    .addColumn('revokedAt', 'bigint')
    .addColumn('endsAt', 'bigint')
    .addColumn('vehicleClass', 'text')
    .addColumn('anyOfClass', 'integer', required)
    .addColumn('words', bytewise, required)
    .addColumn('plates', bytewise, required)
    .addColumn('otherValues', bytewise, required)
    .addColumn('credentials', 'text', required)
    .addColumn('weeklyWindows', 'text', required)
    .addColumn('targets', 'text', required)
    .execute();

  await db.schema
    .createTable('credentialKeys')
    .addColumn('key', bytewise, required)
    .addColumn('permissionId', bytewise, required)
    .addPrimaryKeyConstraint('credentialKeysKey', ['key', 'permissionId'])
    .modifyEnd(clustered)
    .execute();

  await db.schema
    .createTable('activity')
    .addColumn('seq', rowNumber, key)
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('userName', 'text')
    .addColumn('barrierId', 'text')
    .addColumn('subject', 'text')
    .addColumn('subjectId', 'text')
    .addColumn('name', 'text')
    .addColumn('detail', 'text')
    .execute();

  const indexes: [
    name: string,
    table: string,
    columns: string[],
    onlyWith?: string,
  ][] = [
    ['movementsByTime', 'movements', ['at', 'seq', 'lane', 'holder']],
    ['movementsByLane', 'movements', ['lane', 'at', 'seq', 'holder']],
    [
      'movementsByHolder',
      'movements',
      ['holder', 'at', 'seq', 'lane'],
      'holder',
    ],
    [
      'movementsByPlate',
      'movements',
      ['credentialKey', 'at', 'seq', 'lane'],
      'plate',
    ],
    ['holdersByPermission', 'holders', ['permissionId']],
    ['phrasesByHolder', 'holderPhrases', ['holder']],
    [
      'permissionsByName',
      'permissions',
      ['words', 'id', 'plates', 'otherValues'],
    ],
    ['permissionsByEnd', 'permissions', ['endsAt'], 'endsAt'],
    ['keysByPermission', 'credentialKeys', ['permissionId']],
    ['activityByKind', 'activity', ['kind', 'at', 'seq']],
    [
      'activityByBarrier',
      'activity',
      ['barrierId', 'kind', 'at', 'seq'],
      'barrierId',
    ],
  ];
  for (const [name, table, columns, onlyWith] of indexes) {
    const index = db.schema.createIndex(name).on(table).columns(columns);
    await (
      onlyWith ? index.where(sql.ref(onlyWith), 'is not', null) : index
    ).execute();
  }
}
