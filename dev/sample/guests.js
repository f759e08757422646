/** Given names and family names, grouped by language so that the combinations are plausible. */
const NAME_GROUPS = [
  ['Marta João Inês Tiago Beatriz Rui', 'Costa Ferreira Almeida Sousa Carvalho Pinto'],
  ['Lucía José Carmen Diego Elena Pablo', 'García Navarro Romero Muñoz Vidal Serrano'],
  ['Jonas Lena Felix Hannah Lukas Greta', 'Müller Weber Fischer Schäfer Brandt Keller'],
  ['Tom Olivia Harry Grace Jack Alice', 'Walker Bennett Hughes Murphy Clarke Foster'],
  ['Chloé Hugo Camille Louis Manon Théo', 'Martin Dubois Laurent Moreau Girard Lefèvre'],
  ['Giulia Marco Chiara Luca Sofia Matteo', 'Rossi Bianchi Conti Greco Marino Gallo'],
  ['Freja Lars Astrid Nils Ingrid Erik', 'Lund Hansen Nyström Dahl Holm Sørensen'],
  ['Eva Marek Zofia Luka Petra Jan', 'Novak Kovač Mazur Babić Wójcik Zupan'],
  ['Elif Emre Zeynep Can Defne Mert', 'Işık Yılmaz Demir Kaya Aydın Çelik'],
  ['Ken Yui Haruto Aiko Ren Mei', 'Sato Tanaka Mori Kato Hayashi Ono'],
  ['Priya Arjun Anika Rohan Meera Dev', 'Patel Shah Rao Mehta Kapoor Iyer'],
  ['Amara Chidi Ngozi Tunde Ada Femi', 'Okafor Adeyemi Eze Bello Nwosu Balogun'],
].map((group) => group.map((names) => names.split(' ')));

const DESCRIPTIONS = [
  'Arriving late, around 22:00. Leave the key in the box.',
  'Needs a cot.',
  'Anniversary. Put a bottle of wine in the room.',
  'Bringing a small dog.',
  'Airport pick-up at 15:30.',
  'Gluten-free breakfast.',
  'Asked for a late check-out.',
  'Needs a parking space and an invoice.',
];

/** Phone numbers are in the range that the United Kingdom reserves for fiction. */
export function generateContactFields(random, guestName) {
  const mailbox = guestName
    .normalize('NFD')
    .toLowerCase()
    .replace(' ', '.')
    .replace(/[^a-z.]/g, '');
  return {
    guestName,
    guestPhone: `+44 7700 900${random.getInteger(100, 999)}`,
    guestEmail: `${mailbox}@example.com`,
  };
}

export function generateGuestFields(random, maxGuestCount) {
  const guestName = random.pickItem(NAME_GROUPS).map(random.pickItem).join(' ');
  const adults = Math.min(maxGuestCount, random.pickItem([1, 2, 2, 2, 2, 3, 4]));
  return {
    ...(random.getBoolean(0.7) ? generateContactFields(random, guestName) : { guestName }),
    description: random.getBoolean(0.2) ? random.pickItem(DESCRIPTIONS) : '',
    adults,
    children: random.getInteger(0, Math.min(2, maxGuestCount - adults)),
  };
}
