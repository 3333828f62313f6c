const words = (text) => text.split(" ");

const BENGALI = {
  male: words(
    "Sujit Tapan Nitai Sourav Bikash Kartik Dilip Subhash Ratan Uttam Haradhan Sanjay Gouranga Bhola Amit Debu Palash Mrinal",
  ),
  female: words(
    "Rupa Pooja Lakshmi Mamata Rekha Anjali Kalyani Moumita Jharna Basanti Tumpa Chandana Sumitra Mithu Bithika Sandhya",
  ),
};
const IN_BENGALI = {
  male: words("শ্যামল সুজিত তপন বিকাশ নিতাই রতন উত্তম কার্তিক দিলীপ পলাশ"),
  female: words("রূপা মমতা রেখা অঞ্জলি ঝর্ণা বাসন্তী চন্দনা সন্ধ্যা মিঠু কল্যাণী"),
};
const SANTAL = {
  male: words("Budhan Mangal Somai Lakhan Sagen Baburam Raghunath Dasarath Sunaram Kanhu"),
  female: words("Phulmani Sukurmani Malati Churki Bahamani Sarathi Lukhi Sonamani Parbati Dulari"),
};
const MUSLIM = {
  male: words("Rahim Imran Anwar Sabir Jamal Firoz Mustak Akbar Hasan Nasim"),
  female: words("Salma Sabina Nasrin Rubina Amina Farida Reshma Tabassum Jahanara Sahana"),
};

const family = (names, surnames, religion, community, tongue, weight) =>
  Array(weight).fill({
    names: { ...names, family: words(surnames), tongues: [tongue] },
    religion,
    religionOther: religion === "other" ? "Sarna" : "",
    community,
  });

/** Invented families of a Purulia block, whose names, religion, community and tongue go together. */
export const PURULIA_FAMILIES = [
  ...family(BENGALI, "Mahato Mahato Gorai Kumbhakar", "hindu", "obc", "bengali", 5),
  ...family(IN_BENGALI, "মাহাতো গরাই", "hindu", "obc", "bengali", 3),
  ...family(BENGALI, "Bauri Rajwar Sahis", "hindu", "sc", "bengali", 3),
  ...family(IN_BENGALI, "বাউরি", "hindu", "sc", "bengali", 1),
  ...family(SANTAL, "Soren Murmu Hembram Tudu", "other", "st", "santali", 3),
  ...family(SANTAL, "Hansda Kisku Mandi", "hindu", "st", "santali", 2),
  ...family(BENGALI, "Mukherjee Dutta Mondal", "hindu", "general", "bengali", 2),
  ...family(MUSLIM, "Ansari", "muslim", "obc", "bengali", 1),
].map((each) => ({ ...each, leavingRisk: 0.35 }));
