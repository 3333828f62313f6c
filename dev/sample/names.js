const words = (text) => text.split(" ");

const LATIN = {
  male: words(
    "Sujit Tapan Budhan Rahim Arjun Imran Mangal Nitai Sourav Bikash Joseph Kartik Dilip Prakash Subhash Ganesh Anwar Ratan Uttam Manoj",
  ),
  female: words(
    "Rupa Phulmani Pooja Salma Lakshmi Mamata Rekha Anjali Sabina Kalyani Shanti Moumita Aarti Jharna Nasrin Basanti Tumpa Deepa Chandana Sumitra",
  ),
  family: words("Mahato Soren Bauri Das Ansari Murmu Gorai Kumar Hembram Mondal Sardar Tudu"),
  tongues: words("bengali bengali santali hindi urdu"),
};

/** Invented people. Most surveyors type in Latin letters, so that set stands three times. */
export const NAME_SETS = [
  LATIN,
  LATIN,
  LATIN,
  {
    male: words("শ্যামল সুজিত তপন বিকাশ নিতাই রতন উত্তম"),
    female: words("রূপা মমতা রেখা অঞ্জলি ঝর্ণা বাসন্তী চন্দনা"),
    family: words("মাহাতো দাস বাউরি মণ্ডল"),
    tongues: ["bengali"],
  },
  {
    male: words("रमेश सुरेश मनोज अर्जुन दिलीप गणेश प्रकाश"),
    female: words("सुनीता पूजा आरती शांति दीपा लक्ष्मी सुमित्रा"),
    family: words("कुमार यादव महतो प्रसाद"),
    tongues: words("hindi bhojpuri magahi"),
  },
  {
    male: words("முருகன் செல்வம் கார்த்திக் அருண் வேலு"),
    female: words("கவிதா மீனா லட்சுமி செல்வி தேவி"),
    family: words("ராஜா குமார்"),
    tongues: ["tamil"],
  },
];

export const VILLAGES = words(
  "Dubra Ladhurka Keshargarh Manguria Rakhera Bishpuria Chatumadar Daldali Kalabani Jabarrah Lakshmanpur Fufundi",
);
export const HABITATIONS = ["Majhi Tola", "Upar Para", "Namo Para", "Station Road", "Hat Tala"];
export const SCHOOL_KINDS = ["Primary School", "High School"];
