import { NAME_SETS } from "../../../dev/sample/names.js";
import { createRandom } from "../../../dev/sample/random.js";
import { twoDigits } from "../../../src/utils/dates.js";

const CHILDREN_AT_EACH_DOOR = [2, 3, 1, 4, 2, 3, 2, 3, 2, 3];
const SCHOOLS = [
  { "School name": "Dubra Primary School", "School type": "Government" },
  { "School name": "Hura High School", "School type": "Aided" },
  { "School name": "Sishu Niketan", "School type": "Private" },
];
const [NAMES] = NAME_SETS;
const DOOR_WITH = { grandmotherAsHead: 3, nephew: 5 };

function educationOf(random, age) {
  const Reason = random.pick(["Family cannot afford it", "Does household work", "Long illness"]);
  if (random.chance(10)) return { "Education status": "Never enrolled", Reason };
  if (age > 9 && random.chance(20))
    return {
      "Education status": "Dropout",
      "Last class attended": "3",
      "Year of leaving": "2025",
      Reason,
    };
  return { "Education status": "Enrolled", ...random.pick(SCHOOLS), Class: String(age - 5) };
}

/** Ten households with 25 children from three schools, as answers under their labels. */
export function sampleStreet(seed = 1) {
  const random = createRandom(seed);
  return CHILDREN_AT_EACH_DOOR.map((childCount, door) => {
    const family = random.pick(NAMES.family);
    const nameOf = (gender, surname = family) => `${random.pick(NAMES[gender])} ${surname}`;
    const [father, mother] = [nameOf("male"), nameOf("female")];
    const household = {
      "Village or ward": "Dubra",
      Habitation: "Majhi Tola",
      "Household number": String(21 + door),
      "Head of household": door === DOOR_WITH.grandmotherAsHead ? nameOf("female", "Devi") : father,
      "Number of members": String(childCount + random.between(2, 4)),
      Religion: random.pick(["Hindu", "Muslim"]),
      Community: random.pick(["OBC", "SC", "ST"]),
      "Mother tongue": random.pick(["Bengali", "Santali"]),
    };
    const children = Array.from({ length: childCount }, () => {
      const [Gender, age] = [random.pick(["Male", "Female"]), random.between(6, 16)];
      return {
        "Child's name": nameOf(Gender.toLowerCase()),
        "Date of birth": `${twoDigits(random.between(1, 28))}${twoDigits(random.between(2, 12))}${2026 - age}`,
        Gender,
        "Mother's name": mother,
        "Father's name": father,
        ...educationOf(random, age),
      };
    });
    if (door === DOOR_WITH.nephew) {
      Object.assign(children.at(-1), {
        "Child's name": nameOf("male", "Rajwar"),
        Gender: "Male",
        "Mother's name": nameOf("female", "Rajwar"),
        "Father's name": nameOf("male", "Rajwar"),
      });
    }
    return { household, children };
  });
}
