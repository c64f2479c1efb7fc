export const PRODUCT_FIELDS = `id, code, name_en AS "nameEn", name_bn AS "nameBn",
    category_id AS "categoryId", dealer_price AS "dealerPrice", mrp, unit, active`;

/** Each section of reference data, with its fields named as the API names them. */
export const SELECT_SECTION = {
    categories: `SELECT id, name_en AS "nameEn", name_bn AS "nameBn", sort FROM categories`,
    products: `SELECT ${PRODUCT_FIELDS} FROM products`,
    stock: `SELECT id, greatest(stock - reserved, 0) AS remaining FROM products`,
    dealers: `SELECT id, code, name, zone_id AS "zoneId", ARRAY(
            SELECT credit_area_id FROM dealer_credit_areas
            WHERE dealer_id = dealers.id ORDER BY 1
        ) AS "creditAreaIds" FROM dealers`,
    locations: `SELECT id, dealer_id AS "dealerId", name, address, active FROM locations`,
    banks: `SELECT id, name, active FROM banks`,
    branches: `SELECT id, bank_id AS "bankId", name, routing_no AS "routingNo", active FROM branches`,
    accounts: `SELECT id, bank_id AS "bankId", account_no AS "accountNo", title, active FROM accounts`,
    creditAreas: `SELECT id, code, name, active FROM credit_areas`,
};
