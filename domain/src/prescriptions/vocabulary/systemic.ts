/** Medicines that are mainly swallowed or injected. medicines.ts describes the format. */
export const SYSTEMIC_TABLE = `
Abrocitinib | tablet: 50 mg, 100 mg, 200 mg
Acitretin | capsule: 10 mg, 25 mg
Adalimumab | injection
Albendazole | tablet: 200 mg
Alitretinoin | capsule | gel: 0.1%
Amitriptyline | tablet: 10 mg, 25 mg
Amoxicillin | capsule: 250 mg, 500 mg | oral suspension: 125 mg/5 mL, 250 mg/5 mL
Amoxicillin + clavulanic acid = amoxicillin + clavulanate | tablet: 500 mg + 125 mg, 875 mg + 125 mg
Apremilast | tablet: 10 mg, 20 mg, 30 mg
Ascorbic acid = vitamin C | tablet: 500 mg
Azathioprine | tablet: 50 mg
Azithromycin | tablet: 250 mg, 500 mg
Baricitinib | tablet: 2 mg, 4 mg
Bexarotene | capsule: 75 mg | gel: 1%
Bilastine | tablet
Bimekizumab | injection
Biotin | tablet: 5 mg, 10 mg
Brodalumab | injection
Cefadroxil | capsule: 500 mg
Cefalexin = cephalexin | capsule: 250 mg, 500 mg | oral suspension: 125 mg/5 mL, 250 mg/5 mL
Cefixime | capsule: 400 mg | tablet
Cefuroxime | tablet: 250 mg, 500 mg
Certolizumab pegol | injection
Cetirizine | tablet: 5 mg, 10 mg | oral solution: 5 mg/5 mL
Chloroquine | tablet
Chlorphenamine = chlorpheniramine | tablet: 4 mg
Ciclosporin = cyclosporine | capsule: 25 mg, 50 mg, 100 mg
Ciprofloxacin | tablet: 250 mg, 500 mg
Clarithromycin | tablet: 250 mg, 500 mg
Clofazimine | capsule
Cloxacillin | capsule
Colchicine | tablet: 0.5 mg, 0.6 mg
Colecalciferol = cholecalciferol = vitamin D3 | capsule | tablet
Cyproheptadine | tablet: 4 mg
Cyproterone + ethinylestradiol | tablet
Dapsone | tablet: 25 mg, 100 mg | gel: 5%, 7.5%
Deflazacort | tablet: 6 mg, 30 mg
Desloratadine | tablet: 5 mg
Deucravacitinib | tablet: 6 mg
Dexamethasone | tablet: 0.5 mg, 2 mg, 4 mg
Dicloxacillin | capsule: 250 mg, 500 mg
Dimethyl fumarate | tablet
Diphenhydramine | tablet: 25 mg | capsule: 25 mg, 50 mg
Doxepin | capsule: 10 mg, 25 mg | cream: 5%
Doxycycline | capsule: 50 mg, 100 mg | tablet: 20 mg, 100 mg
Drospirenone + ethinylestradiol = drospirenone + ethinyl estradiol | tablet
Dupilumab | injection
Dutasteride | capsule: 0.5 mg
Ebastine | tablet
Erythromycin | tablet: 250 mg, 500 mg | gel: 2% | topical solution: 2%
Etanercept | injection: 50 mg/mL
Famciclovir | tablet: 250 mg, 500 mg
Famotidine | tablet: 20 mg, 40 mg
Ferrous sulfate = ferrous sulphate | tablet
Fexofenadine | tablet: 60 mg, 180 mg
Finasteride | tablet: 1 mg, 5 mg
Flucloxacillin = floxacillin | capsule
Fluconazole | tablet: 50 mg, 100 mg, 150 mg, 200 mg
Folic acid | tablet: 1 mg
Gabapentin | capsule: 100 mg, 300 mg
Glycopyrronium = glycopyrrolate | tablet: 1 mg, 2 mg
Griseofulvin | tablet: 125 mg, 250 mg, 500 mg
Guselkumab | injection: 100 mg/mL
Hydroxychloroquine | tablet: 200 mg
Hydroxyzine | tablet: 10 mg, 25 mg | oral solution: 10 mg/5 mL
Ibuprofen | tablet: 200 mg, 400 mg
Isotretinoin | capsule: 10 mg, 20 mg, 30 mg, 40 mg
Itraconazole | capsule: 100 mg
Ivermectin | tablet: 3 mg, 6 mg | cream: 1% | lotion: 0.5%
Ixekizumab | injection: 80 mg/mL
Lebrikizumab | injection
Levocetirizine | tablet: 5 mg | oral solution: 2.5 mg/5 mL
Levofloxacin | tablet: 250 mg, 500 mg
Linezolid | tablet: 600 mg
Loratadine | tablet: 10 mg
Lymecycline | capsule
Methotrexate | tablet: 2.5 mg, 5 mg, 7.5 mg, 10 mg | injection
Methoxsalen | capsule: 10 mg
Methylprednisolone | tablet: 4 mg, 8 mg, 16 mg
Minocycline | capsule: 50 mg, 100 mg | tablet: 50 mg, 100 mg | foam: 1.5%, 4%
Montelukast | tablet: 10 mg
Mycophenolate mofetil | tablet: 500 mg | capsule: 250 mg
Nemolizumab | injection
Omalizumab | injection: 150 mg/mL
Omeprazole | capsule: 20 mg
Oxybutynin | tablet: 5 mg
Pantoprazole | tablet: 20 mg, 40 mg
Paracetamol = acetaminophen | tablet: 500 mg
Pentoxifylline | modified-release tablet: 400 mg
Phenoxymethylpenicillin = penicillin V | tablet: 250 mg, 500 mg
Prednisolone | tablet: 5 mg, 20 mg | oral solution: 15 mg/5 mL
Prednisone | tablet: 5 mg, 10 mg, 20 mg
Pregabalin | capsule: 75 mg, 150 mg
Promethazine | tablet: 25 mg
Propranolol | tablet: 10 mg, 40 mg
Rifampicin = rifampin | capsule: 150 mg, 300 mg
Risankizumab | injection: 150 mg/mL
Ritlecitinib | capsule: 50 mg
Rupatadine | tablet
Sarecycline | tablet: 60 mg, 100 mg, 150 mg
Secukinumab | injection: 150 mg/mL
Sonidegib | capsule: 200 mg
Spironolactone | tablet: 25 mg, 50 mg, 100 mg
Sulfamethoxazole + trimethoprim = co-trimoxazole | tablet: 400 mg + 80 mg, 800 mg + 160 mg
Tetracycline | capsule: 250 mg, 500 mg
Tildrakizumab | injection: 100 mg/mL
Tofacitinib | tablet: 5 mg
Tralokinumab | injection: 150 mg/mL
Tranexamic acid | tablet
Upadacitinib | modified-release tablet: 15 mg, 30 mg
Ustekinumab | injection: 90 mg/mL
Valaciclovir = valacyclovir | tablet: 500 mg, 1,000 mg
Vismodegib | capsule: 150 mg
Zinc sulfate = zinc sulphate | tablet | capsule
`;
