/** Medicines that are mainly applied to the skin. medicines.ts describes the format. */
export const TOPICAL_TABLE = `
Aciclovir = acyclovir | cream: 5% | ointment: 5% | tablet: 400 mg, 800 mg | capsule: 200 mg
Adapalene | gel: 0.1%, 0.3% | cream: 0.1%
Adapalene + benzoyl peroxide | gel: 0.1% + 2.5%, 0.3% + 2.5%
Adapalene + benzoyl peroxide + clindamycin | gel: 0.15% + 3.1% + 1.2%
Adapalene + clindamycin | gel
Alclometasone | cream: 0.05% | ointment: 0.05%
Aluminium chloride = aluminum chloride | topical solution: 20%
Amcinonide | cream: 0.1% | ointment: 0.1%
Ammonium lactate | cream: 12% | lotion: 12%
Amorolfine | nail lacquer | cream
Azelaic acid | cream: 20% | gel: 15% | foam: 15%
Bacitracin | ointment
Bacitracin + polymyxin B | ointment
Beclometasone = beclomethasone | cream | lotion
Benzoic acid + salicylic acid | ointment
Benzoyl peroxide | gel: 2.5%, 5%, 10% | wash: 5%, 10%
Benzoyl peroxide + clindamycin | gel: 5% + 1%
Benzoyl peroxide + erythromycin | gel: 5% + 3%
Benzyl benzoate | lotion
Betamethasone dipropionate | cream: 0.05% | ointment: 0.05% | lotion: 0.05%
Betamethasone valerate | cream: 0.1% | ointment: 0.1% | lotion: 0.1%
Betamethasone + calcipotriol = betamethasone + calcipotriene | ointment | gel | foam
Betamethasone + clotrimazole | cream: 0.05% + 1%
Betamethasone + fusidic acid | cream
Betamethasone + salicylic acid | ointment | lotion
Bifonazole | cream
Bimatoprost | topical solution: 0.03%
Brimonidine | gel: 0.33%
Butenafine | cream: 1%
Calamine | lotion
Calcipotriol = calcipotriene | ointment: 0.005% | cream: 0.005% | topical solution: 0.005%
Calcitriol | ointment: 0.0003%
Camphor + menthol | lotion: 0.5% + 0.5%
Capsaicin | cream: 0.025%, 0.075%
Cetomacrogol | cream
Chlorhexidine | wash: 4%
Ciclopirox | cream: 0.77% | shampoo: 1% | nail lacquer: 8%
Clascoterone | cream: 1%
Clindamycin | gel: 1% | lotion: 1% | topical solution: 1% | capsule: 150 mg, 300 mg
Clindamycin + nicotinamide = clindamycin + niacinamide | gel
Clindamycin + tretinoin | gel: 1.2% + 0.025%
Clobetasol | ointment: 0.05% | cream: 0.05% | lotion: 0.05% | shampoo: 0.05% | foam: 0.05%
Clobetasol + salicylic acid | ointment | lotion
Clobetasone | cream | ointment
Clocortolone | cream: 0.1%
Clotrimazole | cream: 1% | topical solution: 1% | powder
Clotrimazole + hydrocortisone | cream
Coal tar | shampoo: 0.5%, 1% | ointment: 2%
Coal tar + salicylic acid | shampoo | ointment
Colloidal oatmeal | cream: 1% | lotion
Crisaborole | ointment: 2%
Crotamiton | cream: 10% | lotion: 10%
Delgocitinib | cream: 2%
Desonide | cream: 0.05% | ointment: 0.05% | lotion: 0.05%
Desoximetasone | cream: 0.05%, 0.25% | ointment: 0.25%
Diclofenac | gel: 3%
Diflorasone | cream: 0.05% | ointment: 0.05%
Diflucortolone | cream | ointment
Dimeticone = dimethicone | cream: 5% | lotion
Dithranol = anthralin | cream: 1%
Docosanol | cream: 10%
Eberconazole | cream
Econazole | cream: 1%
Efinaconazole | topical solution: 10%
Eflornithine | cream
Fenticonazole | cream
Fludroxycortide = flurandrenolide | cream: 0.05% | lotion: 0.05% | tape
Fluocinolone | cream: 0.01%, 0.025% | ointment: 0.025% | oil: 0.01%
Fluocinolone + hydroquinone + tretinoin | cream: 0.01% + 4% + 0.05%
Fluocinonide | cream: 0.05%, 0.1% | ointment: 0.05% | gel: 0.05%
Fluorouracil | cream: 0.5%, 5%
Fluticasone | cream: 0.05% | ointment: 0.005%
Framycetin | cream
Fusidic acid | cream | ointment
Fusidic acid + hydrocortisone | cream
Gentamicin | cream: 0.1% | ointment: 0.1%
Glycerol = glycerin | cream | lotion
Glycolic acid | cream
Halcinonide | cream: 0.1%
Halometasone | cream
Hydrocortisone | cream: 0.5%, 1%, 2.5% | ointment: 1%, 2.5% | lotion: 1%, 2.5%
Hydrocortisone butyrate | cream: 0.1% | ointment: 0.1%
Hydrocortisone valerate | cream: 0.2% | ointment: 0.2%
Hydrocortisone + miconazole | cream
Hydrocortisone + pramocaine = hydrocortisone + pramoxine | cream: 1% + 1%, 2.5% + 1%
Hydroquinone | cream: 2%, 4%
Imiquimod | cream: 3.75%, 5%
Ketoconazole | cream: 2% | shampoo: 1%, 2% | foam: 2%
Kojic acid | cream
Lidocaine = lignocaine | cream: 4% | ointment: 5%
Lidocaine + prilocaine | cream: 2.5% + 2.5%
Liquid paraffin + white soft paraffin = mineral oil + petrolatum | cream | ointment
Luliconazole | cream: 1% | lotion
Malathion | lotion: 0.5%
Methylprednisolone aceponate | cream | ointment
Metronidazole | gel: 0.75%, 1% | cream: 0.75% | tablet: 250 mg, 500 mg
Miconazole | cream: 2% | powder: 2%
Minoxidil | topical solution: 2%, 5% | foam: 5% | tablet: 2.5 mg
Mometasone | cream: 0.1% | ointment: 0.1% | lotion: 0.1%
Mupirocin | ointment: 2% | cream: 2%
Nadifloxacin | cream | gel
Naftifine | cream: 1%, 2% | gel: 2%
Nicotinamide = niacinamide | gel | tablet: 500 mg
Nystatin | cream | ointment | oral suspension
Oxiconazole | cream: 1% | lotion: 1%
Oxymetazoline | cream: 1%
Ozenoxacin | cream: 1%
Penciclovir | cream: 1%
Permethrin | cream: 5% | lotion
Pimecrolimus | cream: 1%
Podophyllotoxin = podofilox | topical solution: 0.5% | gel: 0.5%
Potassium permanganate | topical solution
Povidone-iodine | topical solution: 10% | ointment: 10%
Pramocaine = pramoxine | lotion: 1%
Prednicarbate | cream: 0.1% | ointment: 0.1%
Pyrithione zinc = zinc pyrithione | shampoo: 1%, 2%
Retapamulin | ointment: 1%
Roflumilast | cream: 0.15%, 0.3% | foam: 0.3%
Ruxolitinib | cream: 1.5%
Salicylic acid | ointment: 3% | cream: 6% | topical solution: 17% | shampoo: 3% | wash: 2%
Salicylic acid + lactic acid | topical solution
Selenium sulfide = selenium sulphide | shampoo: 1%, 2.25%, 2.5%
Sertaconazole | cream: 2%
Silver sulfadiazine | cream: 1%
Sinecatechins | ointment: 15%
Sirolimus | gel: 0.2%
Sofpironium | gel
Spinosad | topical suspension
Sulconazole | cream: 1%
Sulfacetamide | lotion: 10%
Sulfacetamide + sulfur | cream: 10% + 5% | wash: 10% + 5%
Sulfur = sulphur | ointment
Sunscreen | cream | gel | lotion
Tacalcitol | ointment | lotion
Tacrolimus | ointment: 0.03%, 0.1%
Tapinarof | cream: 1%
Tavaborole | topical solution
Tazarotene | cream: 0.05%, 0.1% | gel: 0.05%, 0.1%
Terbinafine | cream: 1% | tablet: 250 mg
Tirbanibulin | ointment: 1%
Tolnaftate | cream: 1% | powder: 1%
Tretinoin | cream: 0.025%, 0.05%, 0.1% | gel: 0.01%, 0.025%, 0.04%, 0.1%
Triamcinolone | cream: 0.025%, 0.1%, 0.5% | ointment: 0.025%, 0.1% | oral paste: 0.1%
Trifarotene | cream: 0.005%
Ulobetasol = halobetasol | cream: 0.05% | ointment: 0.05%
Ulobetasol + tazarotene = halobetasol + tazarotene | lotion: 0.01% + 0.045%
Urea | cream: 10%, 20%, 40% | lotion: 10%
White soft paraffin = petrolatum = petroleum jelly | ointment
Zinc oxide | ointment: 20% | paste: 40%
`;
