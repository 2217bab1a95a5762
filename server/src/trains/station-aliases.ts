/** The current code of each renamed station. The directory keeps retired codes, for which no trains are found. */
export const CURRENT_CODES_BY_RETIRED_CODE = new Map([
  ['ALD', 'PRYJ'],
  ['BCT', 'MMCT'],
  ['CSTM', 'CSMT'],
  ['FD', 'AYC'],
  ['GR', 'KLBG'],
  ['HBD', 'NDPM'],
  ['HBJ', 'RKMP'],
  ['JHS', 'VGLJ'],
  ['MGS', 'DDU'],
  ['MUV', 'BSBS'],
]);

type City = { stationCodes: string[]; names: string };

/**
 * The main stations of large cities, in ranking order, with the former and Indian-script names that also find them.
 * The names are model-written.
 */
export const MAJOR_CITIES: City[] = [
  { stationCodes: ['NDLS', 'NZM', 'DLI', 'ANVT'], names: 'Delhi दिल्ली டெல்லி ఢిల్లీ ഡൽഹി ದೆಹಲಿ দিল্লি' },
  { stationCodes: ['CSMT', 'MMCT', 'LTT', 'BDTS', 'DR'], names: 'Mumbai Bombay मुंबई மும்பை ముంబై മുംബൈ ಮುಂಬೈ মুম্বাই' },
  { stationCodes: ['HWH', 'SDAH', 'KOAA'], names: 'Kolkata Calcutta कोलकाता கொல்கத்தா కోల్కతా കൊൽക്കത്ത ಕೋಲ್ಕತ್ತಾ কলকাতা' },
  { stationCodes: ['MAS', 'MS', 'TBM'], names: 'Chennai Madras चेन्नई சென்னை చెన్నై ചെന്നൈ ಚೆನ್ನೈ চেন্নাই' },
  {
    stationCodes: ['SBC', 'YPR', 'SMVB', 'BNC'],
    names: 'Bengaluru Bangalore बेंगलुरु பெங்களூரு బెంగళూరు ബെംഗളൂരു ಬೆಂಗಳೂರು বেঙ্গালুরু',
  },
  { stationCodes: ['SC', 'HYB', 'KCG'], names: 'Hyderabad हैदराबाद ஹைதராபாத் హైదరాబాద్ ഹൈദരാബാദ് ಹೈದರಾಬಾದ್ হায়দরাবাদ' },
  { stationCodes: ['ADI'], names: 'Ahmedabad अहमदाबाद' },
  { stationCodes: ['PUNE'], names: 'Pune Poona पुणे' },
  { stationCodes: ['JP'], names: 'Jaipur जयपुर' },
  { stationCodes: ['LKO', 'LJN'], names: 'Lucknow लखनऊ' },
  { stationCodes: ['CNB'], names: 'Kanpur कानपुर' },
  { stationCodes: ['PNBE'], names: 'Patna पटना' },
  { stationCodes: ['BSB', 'BSBS'], names: 'Varanasi Banaras Benares वाराणसी' },
  { stationCodes: ['PRYJ'], names: 'Prayagraj Allahabad प्रयागराज' },
  { stationCodes: ['AGC'], names: 'Agra आगरा' },
  { stationCodes: ['BPL', 'RKMP'], names: 'Bhopal भोपाल' },
  { stationCodes: ['NGP'], names: 'Nagpur नागपुर नागपूर' },
  { stationCodes: ['ASR'], names: 'Amritsar अमृतसर' },
  { stationCodes: ['ST'], names: 'Surat सूरत' },
  { stationCodes: ['BRC'], names: 'Vadodara Baroda वडोदरा' },
  { stationCodes: ['NK'], names: 'Nashik नाशिक' },
  { stationCodes: ['MAO', 'VSG'], names: 'Goa गोवा' },
  { stationCodes: ['BBS'], names: 'Bhubaneswar भुवनेश्वर ভুবনেশ্বর' },
  { stationCodes: ['GHY'], names: 'Guwahati गुवाहाटी গুয়াহাটি' },
  { stationCodes: ['NJP'], names: 'Siliguri শিলিগুড়ি' },
  { stationCodes: ['BZA'], names: 'Vijayawada Bezawada విజయవాడ' },
  { stationCodes: ['VSKP'], names: 'Visakhapatnam Vizag విశాఖపట్నం' },
  { stationCodes: ['TPTY'], names: 'Tirupati తిరుపతి திருப்பதி' },
  { stationCodes: ['CBE'], names: 'Coimbatore Kovai கோயம்புத்தூர் கோவை' },
  { stationCodes: ['MDU'], names: 'Madurai மதுரை' },
  { stationCodes: ['TPJ'], names: 'Tiruchirappalli Trichy திருச்சிராப்பள்ளி' },
  { stationCodes: ['TVC'], names: 'Thiruvananthapuram Trivandrum തിരുവനന്തപുരം' },
  { stationCodes: ['ERS', 'ERN'], names: 'Kochi Cochin കൊച്ചി എറണാകുളം' },
  { stationCodes: ['CLT'], names: 'Kozhikode Calicut കോഴിക്കോട്' },
  { stationCodes: ['MYS'], names: 'Mysuru Mysore ಮೈಸೂರು' },
  { stationCodes: ['MAQ', 'MAJN'], names: 'Mangaluru Mangalore ಮಂಗಳೂರು' },
  { stationCodes: ['UBL'], names: 'Hubballi Hubli ಹುಬ್ಬಳ್ಳಿ' },
];
