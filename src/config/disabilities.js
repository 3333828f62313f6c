import { defineCodeList } from "./codeList.js";

// The 21 of the Rights of Persons with Disabilities Act 2016, in UDISE+ order.
export const DISABILITY_TYPES = defineCodeList([
  ["blindness", "Blindness"],
  ["low_vision", "Low vision"],
  ["hearing_impairment", "Hearing impairment"],
  ["speech_and_language", "Speech and language"],
  ["locomotor_disability", "Locomotor disability"],
  ["mental_illness", "Mental illness"],
  ["specific_learning_disabilities", "Specific learning disabilities"],
  ["cerebral_palsy", "Cerebral palsy"],
  ["autism_spectrum_disorder", "Autism spectrum disorder"],
  ["multiple_disability", "Multiple disability, including deaf-blindness"],
  ["leprosy_cured", "Leprosy cured"],
  ["dwarfism", "Dwarfism"],
  ["intellectual_disability", "Intellectual disability"],
  ["muscular_dystrophy", "Muscular dystrophy"],
  ["chronic_neurological_conditions", "Chronic neurological conditions"],
  ["multiple_sclerosis", "Multiple sclerosis"],
  ["thalassemia", "Thalassemia"],
  ["haemophilia", "Haemophilia"],
  ["sickle_cell_disease", "Sickle cell disease"],
  ["acid_attack_victim", "Acid attack victim"],
  ["parkinsons_disease", "Parkinson's disease"],
]);
