// Column headers in English, German, French, Spanish and Portuguese, without accents. Within a
// role, an earlier synonym wins over a later one. Words that only qualify a header ("shipping",
// "total", "name") are in header-qualifiers.ts, and combine with every synonym here.

export function splitPhrases(text: string): string[] {
  return text.trim().split(/\s*,\s*/);
}

/** "order" gives "order no", "order id", "order code" and "order ref". */
function listIdentifiers(nouns: string): string[] {
  const suffixes = ['no', 'id', 'code', 'ref'];
  return splitPhrases(nouns).flatMap((noun) => suffixes.map((suffix) => `${noun} ${suffix}`));
}

function listWithIdentifiers(nouns: string): string[] {
  return [...splitPhrases(nouns), ...listIdentifiers(nouns)];
}

export const HEADER_SYNONYMS = [
  [
    'vehicle',
    listWithIdentifiers(`vehicle, van, truck, lorry, trailer, registration, license plate, plate,
      fahrzeug, lkw, kennzeichen, vehicule, camion, vehiculo, furgoneta, matricula, veiculo,
      viatura, caminhao, placa`),
  ],
  [
    'route',
    listWithIdentifiers('route, tour, trip, run, round, tournee, ruta, viaje, rota, viagem'),
  ],
  [
    'driver',
    listWithIdentifiers(`driver, assign to, assigned to, worker, fahrer, chauffeur, livreur,
      conductor, chofer, repartidor, motorista, entregador`),
  ],
  [
    'stopOrder',
    splitPhrases(`stop no, stop order, stop index, stop position, drop no, drop order, visit order,
      visit no, sequence, sequence no, seq, seq no, route order, route sequence, route position, position,
      visit sequence, step no, stopp no, reihenfolge, ordre de passage, arret no, parada no,
      orden de visita, secuencia, sequencia`),
  ],
  // A stop's name or its number.
  ['stop', splitPhrases('stop, stops, drop, stopp, halt, arret, etape, parada, paragem')],
  // An order's reference or the stop order.
  ['order', splitPhrases('order, ordre, orden, ordem')],
  [
    'stopName',
    splitPhrases(`recipient, consignee, receiver, deliver to, deliver to collect from, ship to,
      location name, address name, visit name,
      customer, client, company, business, alias, account, site, place, store, shop, outlet, branch,
      school, contact, buyer, empfanger, warenempfanger, kunde, kunden, firma, firmen, filiale,
      destinataire, societe, entreprise, raison sociale, magasin, destinatario, cliente, empresa,
      razon social, razao social, tienda, loja`),
  ],
  // A stop's name, or its address when another column names it.
  ['destination', splitPhrases('destination, dest, drop off, to, ziel, abladestelle, destino')],
  // A stop's name, the cargo's or the order's.
  [
    'name',
    splitPhrases('name, full name, title, nom, nombre, nombre completo, nome, nome completo'),
  ],
  ['firstName', splitPhrases('first name, given name, forename, vorname, prenom')],
  [
    'lastName',
    splitPhrases('last name, surname, family name, nachname, apellido, apellidos, sobrenome'),
  ],
  [
    'stopId',
    [
      ...listIdentifiers(`customer, cust, client, stop, destination, location, site, store, node,
        kunden, cliente`),
      'node',
    ],
  ],
  ['rowId', splitPhrases('id, no, index')],
  [
    'street',
    splitPhrases(`address 1, address line 1, address 1 2, address, addresses, full address,
      street address, street address 1, formatted address, addr, addr 1, street, street 1, adresse,
      adresse 1, anschrift, strasse, strasse no, strasse haus no, str, rue, voie, direccion,
      domicilio, calle, endereco, morada, rua, logradouro`),
  ],
  // An address, or a bin of a warehouse.
  ['location', splitPhrases('location, standort, lieu, ubicacion, local')],
  ['houseNumber', splitPhrases('house no, street no, building no, haus no')],
  [
    'addressLine2',
    splitPhrases(`address 2, address line 2, street 2, street address 2, addr 2, apartment, apt,
      suite, adresszusatz, adresse 2, complement, complement adresse, piso, complemento`),
  ],
  [
    'district',
    splitPhrases('address 3, address line 3, suburb, district, barrio, colonia, bairro'),
  ],
  [
    'postalCode',
    splitPhrases(`postcode, postal code, zip, zip code, zip postal code, postal, pin code, plz,
      postleitzahl, cp, cep`),
  ],
  [
    'city',
    splitPhrases(`city, town, town city, city town, locality, ort, plz ort, stadt, ville, commune,
      ciudad, localidad, poblacion, municipio, comuna, cidade, localidade`),
  ],
  [
    'region',
    splitPhrases('state, state code, state province, province, county, provincia, estado, uf'),
  ],
  ['country', splitPhrases('country, country code, land, pays, pais')],
  [
    'notes',
    splitPhrases(`notes, note, instructions, instruction, comments, comment, remarks, remark, memo,
      task details, hinweis, hinweise, bemerkung, bemerkungen, notiz, notizen, anmerkung, kommentar,
      remarque, remarques, commentaire, commentaires, consignes, notas, nota, observaciones,
      comentarios, instrucciones, observacoes, observacao, obs, instrucoes`),
  ],
  [
    'label',
    splitPhrases(`cargo, item, line item, product, product title, item title, goods, description,
      desc, contents, content, commodity, article, material, label, freight, package, parcel,
      shipment, box, pallet, bezeichnung, artikel, ware, produkt, ladung, beschreibung, inhalt,
      designation, libelle, produit, marchandise, descripcion, producto, articulo, mercancia, carga,
      descricao, produto, mercadoria, artigo`),
  ],
  // Shared by the rows of one order.
  [
    'orderReference',
    [
      ...listIdentifiers('order, delivery, do, d o, job, task, shipment'),
      ...listWithIdentifiers(`sales order, delivery note, consignment, invoice, po, reference, ref,
        auftrag, auftrags, bestellung, bestell, lieferschein, referenz, commande, bon de livraison,
        pedido, albaran, referencia, encomenda, nota fiscal`),
    ],
  ],
  // Differs between the rows of one order.
  [
    'itemReference',
    [
      ...listIdentifiers(`parcel, package, pkg, box, pallet, cargo, item, product, part, article,
        material, paket, sendungs, artikel, colis, paquete, pacote`),
      ...listWithIdentifiers('tracking, barcode, waybill, awb, sku, suivi, guia, rastreio'),
    ],
  ],
  [
    'quantity',
    splitPhrases(`quantity, qty, qnty, pieces, pcs, count, demand, anzahl, menge, stuck, stuckzahl,
      stk, quantite, qte, cantidad, cant, piezas, demanda, quantidade, qtd, qtde, pecas`),
  ],
  // A quantity, or a description of the cargo.
  [
    'packages',
    [
      ...splitPhrases(`items, units, packages, parcels, boxes, cartons, cases, crates, bags, pallets,
      pieces, products, pakete, packstucke, kolli, colli, paletten, colis, palettes, unidades,
      bultos, paquetes, cajas, volumes, caixas`).flatMap((noun) => [noun, `${noun} no`]),
      'load',
    ],
  ],
  ['weight', splitPhrases('weight, wt, wgt, mass, gewicht, poids, masse, peso, masa, massa')],
  [
    'length',
    splitPhrases('length, len, depth, lange, laenge, tiefe, longueur, largo, comprimento, l'),
  ],
  ['width', splitPhrases('width, breadth, breite, largeur, ancho, anchura, largura, w, b')],
  ['height', splitPhrases('height, hohe, hoehe, hauteur, alto, altura, h')],
  [
    'dimensions',
    splitPhrases(`dimensions, dimension, dims, size, l x w x h, abmessungen, l x b x h, taille,
      dimensiones, medidas, dimensoes`),
  ],
  [
    'unit',
    splitPhrases(`weight unit, weight units, weight uom, dimension unit,
      dimensions unit, length unit, size unit, unit, uom, gewichtseinheit, einheit, unite, unidad,
      unidade`),
  ],
  [
    'fragile',
    splitPhrases('fragile, is fragile, fragility, breakable, zerbrechlich, bruchgefahr, fragil'),
  ],
  [
    'tags',
    splitPhrases(
      'tags, tag, handling, category, kategorie, categorie, etiquettes, etiquetas, categoria',
    ),
  ],
  [
    'rowType',
    splitPhrases(`stop type, row type, task type, job type, order type, location type, node type,
      service type, step type, activity type, type, kind, task, activity, action, operation,
      pickup delivery, delivery pickup, typ, art, auftragsart, tipo, tipo de parada, is depot`),
  ],
] as const;

export type ColumnRole = (typeof HEADER_SYNONYMS)[number][0];

export const ADDRESS_ROLES: readonly ColumnRole[] = [
  'street',
  'houseNumber',
  'addressLine2',
  'district',
  'postalCode',
  'city',
  'region',
  'country',
];
