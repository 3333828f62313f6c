/** A plan as an office types it: a title, serial numbers, names written once, a slip and a total. */
export const OFFICE_SHEET = `Office of the Sub-Inspector of Schools, Hura Block
Sl. No.,District,Name of Block,Name of Village,Teacher's name,Mobile No.,No. of households,Nearest school
1,Purulia,Hura,Dubra,Anima Roy,9800000001,120,Dubra Primary School
2,,,Ladhurka,,,80,Ladhurka Junior High
3,,,Ladurka,Biplab Gorai,9800000002,45,
4,,,Rakhera,,,about sixty,
5,,Nutandi,Palma,Kajal Hansda,9800000003,2,Palma Primary School
,,,Total,,,247,
`;
