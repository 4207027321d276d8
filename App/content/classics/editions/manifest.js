/** The pinned editions, by id. `path` is the path in the repository at `commit`. */
export const EDITION_MANIFEST = {
  lingshu: {
    repository: 'elshi/qingnang',
    commit: 'cc9421f0a2a25f1c00acf58f3121de2da0ffd3ae',
    files: [
      {
        fileName: 'lingshu.json.gz',
        path: 'txt/classic-books/original/lingshu.json.gz',
        sha256: '3954f16049cfdf4cb37c4659c4b561038345c3c80fb8dc3a083153ab1c88e269',
      },
    ],
  },
  suwen: {
    repository: 'elshi/qingnang',
    commit: 'cc9421f0a2a25f1c00acf58f3121de2da0ffd3ae',
    files: [
      {
        fileName: 'suwen.json.gz',
        path: 'txt/classic-books/original/suwen.json.gz',
        sha256: '49f2f3c9c937aa72768bbd5f6cc5086cb037c12bb187b59aeb872807473be811',
      },
    ],
  },
  dacheng: {
    repository: 'elshi/qingnang',
    commit: 'cc9421f0a2a25f1c00acf58f3121de2da0ffd3ae',
    files: [
      {
        fileName: 'dacheng.json.gz',
        path: 'txt/classic-books/original/zhenjiudacheng.json.gz',
        sha256: '9d88c60c2b928438c85cf2f03c335807cfa5a53cb51f5ef3ed2aa53a426c5336',
      },
    ],
  },
  jiayi: {
    repository: 'flyingtext/evidence-based-korean-medicine',
    commit: '9c853e0e2928bbd11cf724ccfaaaa5e6e8cd8c8d',
    files: [
      {
        fileName: 'jiayi-01.md',
        path: 'docs/원문/針灸甲乙經(K000a)/005-卷之一.md',
        sha256: 'ca7cca77df1f2e69d763d13b95e57359a088725925bf7a741fa9d281293e8653',
      },
      {
        fileName: 'jiayi-02.md',
        path: 'docs/원문/針灸甲乙經(K000a)/006-卷之二.md',
        sha256: 'd46dec50dda9b0ad12d70cfbf24a9e0313c49f69fca038e33e90a16cb3db9ed7',
      },
      {
        fileName: 'jiayi-03.md',
        path: 'docs/원문/針灸甲乙經(K000a)/007-卷之三.md',
        sha256: '6f0def96443194754307ba098aea6c21b30b6def6fdf9e2c2a1e3c856a75032a',
      },
      {
        fileName: 'jiayi-04.md',
        path: 'docs/원문/針灸甲乙經(K000a)/008-卷之四.md',
        sha256: 'a534800c0b8c5b94a564e77b471e808155b634b20e0f5054479bac849c38c87b',
      },
      {
        fileName: 'jiayi-05.md',
        path: 'docs/원문/針灸甲乙經(K000a)/009-卷之五.md',
        sha256: '6d278aa9fb1090719e09fa071dbab0861e9ee11a0b809a51cbeaf684d7e24df9',
      },
      {
        fileName: 'jiayi-06.md',
        path: 'docs/원문/針灸甲乙經(K000a)/010-卷之六.md',
        sha256: '6000b5543e9cd2cad99e073d22177d7c6e22f396397e06b8c1c4a921eecf55f8',
      },
      {
        fileName: 'jiayi-07.md',
        path: 'docs/원문/針灸甲乙經(K000a)/011-卷之七.md',
        sha256: '2268f90a0ce2d240bface93733b6b97ebd52de2b5832eb940cfc941e6fee2aca',
      },
      {
        fileName: 'jiayi-08.md',
        path: 'docs/원문/針灸甲乙經(K000a)/012-卷之八.md',
        sha256: '4441661b67c87a5d5a96aa64939cd3edc11626f7fff4c6a511e71bd1a4ab801c',
      },
      {
        fileName: 'jiayi-09.md',
        path: 'docs/원문/針灸甲乙經(K000a)/013-卷之九.md',
        sha256: 'dc44e901d0320cdd0c0e8f8d2e089f95466ae56f86e351d0b94164fc7c1f4751',
      },
      {
        fileName: 'jiayi-10.md',
        path: 'docs/원문/針灸甲乙經(K000a)/014-卷之十.md',
        sha256: '881adfe50d8f2f75aa6e788565ac7795963a7b35dba2f938ed1f2bd7275f0ad3',
      },
      {
        fileName: 'jiayi-11.md',
        path: 'docs/원문/針灸甲乙經(K000a)/015-卷之十一.md',
        sha256: '6fe4f00884273258ff54332fb09ae845d0e77474095d40cb8b4422d2747d8de3',
      },
      {
        fileName: 'jiayi-12.md',
        path: 'docs/원문/針灸甲乙經(K000a)/016-卷之十二.md',
        sha256: 'dd92fd9718e14e2653246ec44dc1b7c541122c9e7446a8df3d9cb38ae9bed819',
      },
    ],
  },
  juying: {
    repository: 'flyingtext/evidence-based-korean-medicine',
    commit: '9c853e0e2928bbd11cf724ccfaaaa5e6e8cd8c8d',
    files: [
      {
        fileName: 'juying-01.md',
        path: 'docs/원문/_가져오기/針灸聚英(K003a)/005-卷一上.md',
        sha256: '6c54063d6725270a520146e005fde8d0614f63384a53bbe35fcc447f2516976a',
      },
      {
        fileName: 'juying-02.md',
        path: 'docs/원문/_가져오기/針灸聚英(K003a)/006-卷一下.md',
        sha256: '0ffc98b7e010b2f136da062dee4f5f8efa4bb7a0b764dd2e3f74fb638eebd99c',
      },
      {
        fileName: 'juying-03.md',
        path: 'docs/원문/_가져오기/針灸聚英(K003a)/007-卷二.md',
        sha256: '17ad2e3a09f07358ce149f0a6afab0dbe5dcd3cd61f11d3d7e757bab4bd14744',
      },
      {
        fileName: 'juying-04.md',
        path: 'docs/원문/_가져오기/針灸聚英(K003a)/008-卷三.md',
        sha256: '66edd324e9f2f8527855363b1071478ddd1b35c49f7f41cf494b268750fddac2',
      },
      {
        fileName: 'juying-05.md',
        path: 'docs/원문/_가져오기/針灸聚英(K003a)/009-卷四上.md',
        sha256: '730ab09019de2334e76b7421a9ad1453f4cc24e89663fe8e68bb84df2707efc5',
      },
      {
        fileName: 'juying-06.md',
        path: 'docs/원문/_가져오기/針灸聚英(K003a)/010-卷四下.md',
        sha256: '6a12c1b6baa146c212a2f069aad2f32b8843f3a7e00d7eccfb109dfa329f12ee',
      },
    ],
  },
  wendui: {
    repository: 'flyingtext/evidence-based-korean-medicine',
    commit: '9c853e0e2928bbd11cf724ccfaaaa5e6e8cd8c8d',
    files: [
      {
        fileName: 'wendui-01.md',
        path: 'docs/원문/針灸問對(K004a)/003-卷之上.md',
        sha256: '1f412d86abd43a2880282a8fdd2f20d4ea271df73f8d151f8108c9b71a5abe04',
      },
      {
        fileName: 'wendui-02.md',
        path: 'docs/원문/針灸問對(K004a)/004-卷之中.md',
        sha256: '137940c4c06522e53d76c7ecd8b99165f0d3f332d3b730088f87e981e04d43ea',
      },
      {
        fileName: 'wendui-03.md',
        path: 'docs/원문/針灸問對(K004a)/005-卷之下.md',
        sha256: '8ed0980a28b81965c4b5aad5eaa88aa35564ad701ba1ac2bc0a5a0f8b870ca15',
      },
    ],
  },
  daquan: {
    repository: 'flyingtext/evidence-based-korean-medicine',
    commit: '9c853e0e2928bbd11cf724ccfaaaa5e6e8cd8c8d',
    files: [
      {
        fileName: 'daquan-01.md',
        path: 'docs/원문/針灸大全(K006)/001-卷之一.md',
        sha256: '2a65e3b9891fea06b45c0852837f42ebc7957f6aa3f33ead089f1438e58e5f46',
      },
      {
        fileName: 'daquan-02.md',
        path: 'docs/원문/針灸大全(K006)/002-卷之二.md',
        sha256: 'ed1ab1513df50356317a87e659de422d28964fe8b3a6b2aa184888fa292bb6d8',
      },
      {
        fileName: 'daquan-03.md',
        path: 'docs/원문/針灸大全(K006)/003-卷之三.md',
        sha256: '675912da344a32f7e9cb6a35a747137b38c2afab640189e3fdfc4195f781690b',
      },
      {
        fileName: 'daquan-04.md',
        path: 'docs/원문/針灸大全(K006)/004-卷之四.md',
        sha256: '0232217d1679816d9c06308f6f2ff76281a40fabf4bc6177a56754e3ce516835',
      },
      {
        fileName: 'daquan-05.md',
        path: 'docs/원문/針灸大全(K006)/005-卷之五.md',
        sha256: '3bc91cd1c93f0f64432f7292b4b343baa4fdae736bc41976e04ca021361f8c91',
      },
      {
        fileName: 'daquan-06.md',
        path: 'docs/원문/針灸大全(K006)/006-卷之六.md',
        sha256: '0fa47b6dd0fd82812da447cf3e8082262996cc6655a71d4d109277a7748ae2a0',
      },
    ],
  },
  'zisheng-punctuated': {
    repository: 'flyingtext/evidence-based-korean-medicine',
    commit: '9c853e0e2928bbd11cf724ccfaaaa5e6e8cd8c8d',
    files: [
      {
        fileName: 'zisheng-punctuated-01.md',
        path: 'docs/원문/針灸資生經(K013)/002-針灸資生經第一.md',
        sha256: '30a7ef73185030d6b8307d5179daa2f2941d1ce99143208adad972a307cd3ad2',
      },
      {
        fileName: 'zisheng-punctuated-02.md',
        path: 'docs/원문/針灸資生經(K013)/003-針灸資生經第二.md',
        sha256: '9967f1061f13e84bf2746ba30fa7d19af0556f52dbab8cc53f889ba30b4b9b93',
      },
      {
        fileName: 'zisheng-punctuated-03.md',
        path: 'docs/원문/針灸資生經(K013)/004-針灸資生經第三.md',
        sha256: 'c56a2cfa17913bb88348ce358503a70e851b8c25058c61960cccefe10a68c32a',
      },
      {
        fileName: 'zisheng-punctuated-04.md',
        path: 'docs/원문/針灸資生經(K013)/005-針灸資生經第四.md',
        sha256: '632b890eb53fdc7f6f4329e191af8b544316fbfbe81a4f4c698868e46aba705d',
      },
      {
        fileName: 'zisheng-punctuated-05.md',
        path: 'docs/원문/針灸資生經(K013)/006-針灸資生經第五.md',
        sha256: 'e5fe95e9e47c94b8cff55ed2336c06ea5f077f037e5320f2f79e3f781c8d6a2a',
      },
      {
        fileName: 'zisheng-punctuated-06.md',
        path: 'docs/원문/針灸資生經(K013)/007-針灸資生經第六.md',
        sha256: 'a51974de1766b26324bfe1b672443b63a0a7e33dc54d8755aa9a294c4d05ffe5',
      },
      {
        fileName: 'zisheng-punctuated-07.md',
        path: 'docs/원문/針灸資生經(K013)/008-針灸資生經第七.md',
        sha256: 'c7eb693a2a9880f14dde9c50ba7c21996a317e7fab2d485901e0c0c96f39220b',
      },
    ],
  },
  'zisheng-siku': {
    repository: 'kanripo/KR3e0037',
    commit: '4aa847e6228f4d9e15db50ce9372a303278a7895',
    files: [
      {
        fileName: 'zisheng-siku-01.txt',
        path: 'KR3e0037_001.txt',
        sha256: '94f6d7fc3d54d6bc98496ae07a462b128ccd7eacb167edcbefd0625ec336efc1',
      },
      {
        fileName: 'zisheng-siku-02.txt',
        path: 'KR3e0037_002.txt',
        sha256: 'a4d43da058ed83765ada8848557b4023efdf27cab49ee638c93e39f45bd5bb43',
      },
      {
        fileName: 'zisheng-siku-03.txt',
        path: 'KR3e0037_003.txt',
        sha256: '7a84c3365fc10c9fe116f5099c024a4f829b471e61ea4f90b5ff70bea7aa9d87',
      },
      {
        fileName: 'zisheng-siku-04.txt',
        path: 'KR3e0037_004.txt',
        sha256: 'fb9d02503e174076e9e4dbf465ada1bfed3cddc9b6a234f3709e9f3bcd47427d',
      },
      {
        fileName: 'zisheng-siku-05.txt',
        path: 'KR3e0037_005.txt',
        sha256: 'b27a466eee9d2b8785a6aa8df5b00f37f7221ee9d16049c4eef20b1221d86c92',
      },
      {
        fileName: 'zisheng-siku-06.txt',
        path: 'KR3e0037_006.txt',
        sha256: 'ec5a5adab731b0b3daacea237ec5ea1bc6392a536aa91388e1b9d32e8346e8a8',
      },
      {
        fileName: 'zisheng-siku-07.txt',
        path: 'KR3e0037_007.txt',
        sha256: 'e1d5c302197e1b246c31e23080829a258401cc9818cc6b16a4a442b0f657fbe4',
      },
    ],
  },
};
