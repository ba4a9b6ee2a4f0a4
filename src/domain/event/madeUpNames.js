const GIVEN =
  `Ruth Sylvia Gail Iris Joan Vera Rosa Bev June Mei Dot Pat Lena Nina Carla Harriet Marcy
  Lois Edith Noor Tess Wanda Alice Fran Hope Irene Judy Kay Leon Myra Olive Priya Quinn Saul Uma
  Yvonne Zelda`.split(/\s+/);

const FAMILY =
  `Adler Marsh Rosen Chen Whitlock Klein Ibarra Okafor Park Tanaka Lindqvist O’Hara Fischer
  Petrov Núñez Abbott Baptiste Castillo Dubois Ellery Feldman Gupta Hale Ingram Jacoby Kowalski
  Lowell Moreno Nakamura Osei Pruitt Quill Rinaldi Stern Thorne Underhill Vance Weiss Xu Young
  Zimmer`.split(/\s+/);

/** Up to 1,517 different names: the two lists' lengths share no factor. */
export const madeUpNames = (count) =>
  Array.from(
    { length: count },
    (_, index) => `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`,
  );
