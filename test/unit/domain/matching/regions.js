// Model-labelled. A slash parts spellings of one name; a plus parts the names of twins.
const names = (text) => text.split(", ").map((name) => name.split("/"));
const twins = (text) => text.split("; ").map((pair) => names(pair.replace(" + ", ", ")));

export const REGIONS = {
  north: {
    children: names(
      "Pooja/Puja, Laxmi/Lakshmi/Luxmi, Jyoti/Joti/Jyothi, Preeti/Priti/Prity, Khushboo/Khushbu/Kushbu, Aarti/Arti/Arati, Neelam/Nilam, Shweta/Sweta/Shveta, Vandana/Bandana/Vandna, Poonam/Punam, Chandni/Chandani, Saraswati/Sarswati, Roshni/Roshani/Raushni",
    ),
    twins: twins(
      "Rina/Reena + Mina/Meena; Sita/Seeta + Gita/Geeta; Anita/Aneeta + Ankita; Riddhi/Ridhi + Siddhi/Sidhi; Sunita/Suneeta + Sumita",
    ),
    heads: names(
      "Ramesh/Rames, Rajesh, Rakesh, Vijay/Bijay/Vijai, Vinod/Binod, Raj Kumar/Rajkumar, Dharmendra/Dharmender, Om Prakash/Omprakash, Sanjeev/Sanjiv, Ashok/Asok, Jitendra/Jeetendra, Shiv/Shiva, Bhola, Mukesh",
    ),
    families: names("Yadav/Yadaw, Mahato/Mahto, Chaudhary/Choudhary/Chowdhury, Paswan/Pasvan"),
    title: "Kumari",
  },
  east: {
    children: names(
      "Sujit/Sujeet, Sourav/Saurabh/Sourabh, Bikash/Vikas, Abhijit/Avijit, Tapas/Taposh, Subrata/Subroto, Imran/Emran, Firoz/Firoj/Feroz, Yusuf/Yousuf, Wasim/Waseem, Debashish/Debasis, Biswajit/Vishwajeet, Rafiq/Rafique/Rafik",
    ),
    twins: twins(
      "Ram + Shyam/Syam; Amal + Kamal/Komol; Hasan/Hassan + Husain/Hussain; Amit + Ajit/Ajeet; Arun + Barun/Varun",
    ),
    heads: names(
      "Md Rahim/Mohammad Rahim/Mohd. Raheem, Sk Karim/Sheikh Karim, Nitai/Netai, Gobinda/Govinda, Swapan/Sapan, Ratan/Roton, Anwar/Anowar, Budhan/Budhon, Joydeb/Jaydev, Kartik/Kartick, Haradhan, Nurul/Noorul",
    ),
    families: names("Mondal/Mandal/Mondol, Das/Dass, Hembram/Hembrom, Sarkar/Sarker, Roy/Ray"),
    title: "Kumar",
  },
  south: {
    children: names(
      "Kavitha/Kavita, Deepa/Dheepa, Sangeetha/Sangita, Gowri/Gauri, Sowmya/Soumya/Sowmiya, Divya/Dhivya, Aishwarya/Aiswarya, Keerthana/Kirthana, Nandhini/Nandini, Bhuvana/Buvana, Maha Lakshmi/Mahalaxmi, Swathi/Swati",
    ),
    twins: twins(
      "Ramya + Rama; Nithya/Nitya + Vidhya/Vidya; Harini + Dharini/Darini; Sai Priya + Sai Sudha",
    ),
    heads: names(
      "Murugan/Murukan, Senthil/Sendhil, Venkatesh/Venkates, Srinivas/Sreenivas, Karthik/Karthick, Selvam, Ganesan/Ganeshan, Subramani/Subbramani, Muthu/Mutthu, Joseph/Josef, Antony/Anthony, Palani",
    ),
    families: names("Reddy/Reddi, Naidu/Nayudu, Gowda/Gouda, Nair/Nayar, Pillai/Pillay"),
    title: "K.",
  },
  devanagari: {
    children: names(
      "पूजा/पुजा/Pooja, सुनीता/सुनिता, शांति/शान्ति/शांती, चाँदनी/चांदनी, फ़रज़ाना/फरजाना, अंजलि/अन्जली, लक्ष्मी/लक्ष्मि/Laxmi, चंपा/चम्पा, ऋतु/रितु, वंदना/बन्दना",
    ),
    twins: twins("रीना/रिना + मीना/मिना; सीता + गीता/गिता; सोनी + सोना; कविता + सविता/सबिता"),
    heads: names(
      "रमेश/रमेस/Ramesh, राजेश, दिलीप/दीलिप, संजय/सन्जय, फ़िरोज़/फिरोज, राम लाल/रामलाल, महेंद्र/महेन्द्र, विनोद/बिनोद, सुरेश",
    ),
    families: names("यादव, महतो/माहतो, सिंह/सिँह, मंडल/मण्डल"),
    title: "कुमारी",
  },
  bengali: {
    children: names(
      "রূপা/রুপা, অঞ্জলি/অঞ্জলী, ঝর্ণা/ঝরনা, বাসন্তী/বাসন্তি, সঙ্গীতা/সংগীতা, শ্রাবণী/শ্রাবনি, মমতা/Mamata",
    ),
    twins: twins("রিনা/রীনা + মিনা; রুমা + ঝুমা; টুম্পা + রুম্পা"),
    heads: names("সুজিত/সুজিৎ, তপন, বিকাশ/বিকাস, শঙ্কর/শংকর, রতন, দিলীপ/দিলিপ, গণেশ/গনেশ, নিতাই"),
    families: names("মণ্ডল/মন্ডল, দাস/দাশ, বাউরি/বাউরী, মাহাতো/মাহাত"),
    title: "কুমারী",
  },
};
