import { findProfile } from "../../db/account/profile.js";
import { listReceivedVillages } from "../../db/compile/places.js";
import { areaOf } from "../../domain/areas.js";
import {
  gatherPlaces,
  likelyMerges,
  villagesOutsidePlan,
} from "../../domain/compile/likelyMerges.js";
import { blockKeyOf, villageIdOf } from "../../domain/places.js";
import { listPlannedPlaces } from "../plan/plans.service.js";

const namesOf = ({ district, block, village }) => JSON.stringify({ district, block, village });

async function listPlaces(sql) {
  const { districtName: district, blockName: block } = areaOf(await findProfile(sql));
  const received = await listReceivedVillages(sql);
  const planned = await listPlannedPlaces(sql);
  const asBlock = (place) => ({ district: place.district, block: place.block, rows: place.rows });
  const places = {
    blocks: gatherPlaces(
      received.map(asBlock),
      [...(block ? [{ district, block }] : []), ...planned.map(asBlock)],
      blockKeyOf,
    ),
    villages: gatherPlaces(
      received,
      planned
        .filter(({ village }) => village !== "")
        .map((place) => ({ ...asBlock(place), village: place.village })),
      villageIdOf,
    ),
  };
  return {
    ...places,
    likely: likelyMerges(places),
    outsidePlan: villagesOutsidePlan(places.villages),
  };
}

/** The blocks and villages that the officer's children are counted in. */
export function createPlaceService({ db, decisions }) {
  return {
    list: () => db.read(listPlaces),

    /** Two blocks, or two villages of one block. */
    merge: (from, into) =>
      decisions.record({ kind: "merge", subject: namesOf(from), other: namesOf(into) }),
  };
}
